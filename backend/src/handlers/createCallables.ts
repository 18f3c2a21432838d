import { AppError, type Endpoints } from '@poppet/core';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { ServiceContext } from '../services/context';
import { ACCOUNT_CALLABLES } from './callables/accounts';
import type { CallableDefinition, CallableDefinitions } from './callables/callableDefinition';
import { CONVERSATION_CALLABLES } from './callables/conversations';
import { ECONOMY_CALLABLES } from './callables/economy';
import { FRIEND_CALLABLES } from './callables/friends';
import { MATCHING_CALLABLES } from './callables/matching';
import { NOTIFICATION_CALLABLES } from './callables/notifications';
import { PROFILE_CALLABLES } from './callables/profiles';
import { SAFETY_CALLABLES } from './callables/safety';
import { SHARING_CALLABLES } from './callables/sharing';
import { convertToHttpsError } from './httpsErrors';
import { getIpAddress } from './ipAddress';

export const CALLABLES: CallableDefinitions<Endpoints> = {
  ...ACCOUNT_CALLABLES,
  ...CONVERSATION_CALLABLES,
  ...ECONOMY_CALLABLES,
  ...FRIEND_CALLABLES,
  ...MATCHING_CALLABLES,
  ...NOTIFICATION_CALLABLES,
  ...PROFILE_CALLABLES,
  ...SAFETY_CALLABLES,
  ...SHARING_CALLABLES,
};

function parseRequest(schema: z.ZodType, data: unknown): unknown {
  const result = schema.safeParse(data);
  if (!result.success) throw new AppError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

function runService(
  context: ServiceContext,
  definition: CallableDefinition,
  { auth, data, rawRequest }: CallableRequest<unknown>,
): Promise<unknown> {
  if ('publicService' in definition) {
    const request = parseRequest(definition.schema, data);
    const client = { ipAddress: getIpAddress(rawRequest) };
    return definition.publicService(context, auth?.uid ?? null, request, client);
  }
  if (!auth) throw new AppError('unauthenticated', 'the request has no ID token');
  const session = { signedInAtMs: secondsToMilliseconds(auth.token.auth_time) };
  return definition.service(context, auth.uid, parseRequest(definition.schema, data), session);
}

/** Returns the callable functions by name. */
export function createCallables(getContext: () => ServiceContext) {
  const createCallable = (definition: CallableDefinition) =>
    onCall<unknown>(definition.options ?? {}, async request => {
      try {
        return (await runService(getContext(), definition, request)) ?? null;
      } catch (error) {
        throw convertToHttpsError(getContext(), error);
      }
    });

  return Object.fromEntries(
    Object.entries(CALLABLES).map(([name, definition]) => [name, createCallable(definition)]),
  );
}

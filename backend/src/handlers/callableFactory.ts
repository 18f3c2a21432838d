import {
  AppError,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { ServiceContext } from '../services/context';
import { convertToHttpsError } from './httpsErrors';
import { REQUEST_SCHEMAS } from './requestSchemas';

type ServiceResult<Name extends EndpointName> =
  EndpointResponse<Name> extends null ? Promise<void> : Promise<EndpointResponse<Name>>;

type PublicService<Name extends EndpointName> = (
  context: ServiceContext,
  userId: string | null,
  request: EndpointRequest<Name>,
) => ServiceResult<Name>;

type AuthenticatedService<Name extends EndpointName> = (
  context: ServiceContext,
  userId: string,
  request: EndpointRequest<Name>,
  session: { signedInAtMs: number },
) => ServiceResult<Name>;

function parseRequest<Name extends EndpointName>(name: Name, data: unknown): EndpointRequest<Name> {
  const result = REQUEST_SCHEMAS[name].safeParse(data);
  if (!result.success) throw new AppError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

export function createCallableFactory(getContext: () => ServiceContext) {
  function createCallable(handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>) {
    return onCall<unknown>(async request => {
      try {
        return (await handleRequest(request)) ?? null;
      } catch (error) {
        throw convertToHttpsError(getContext(), error);
      }
    });
  }

  return {
    definePublicCallable: <Name extends EndpointName>(name: Name, service: PublicService<Name>) =>
      createCallable(({ auth, data }) =>
        service(getContext(), auth?.uid ?? null, parseRequest(name, data)),
      ),

    defineCallable: <Name extends EndpointName>(name: Name, service: AuthenticatedService<Name>) =>
      createCallable(({ auth, data }) => {
        if (!auth) throw new AppError('unauthenticated', `${name} requires an ID token`);
        const session = { signedInAtMs: secondsToMilliseconds(auth.token.auth_time) };
        return service(getContext(), auth.uid, parseRequest(name, data), session);
      }),
  };
}

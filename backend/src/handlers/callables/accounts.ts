import {
  type AccountEndpoints,
  ERROR_CODES,
  MAX_REPORTED_STACK_FRAME_COUNT,
  MAX_EMAIL_LENGTH,
} from '@poppet/core';
import { z } from 'zod';
import { createProfile } from '../../services/accounts/createProfile';
import { deleteAccount } from '../../services/accounts/deleteAccount';
import { getAccountStatus, syncAccount } from '../../services/accounts/sessions';
import { logErrorReport } from '../../services/diagnostics/logErrorReport';
import { FULL_CPU_OPTIONS } from '../functionOptions';
import type { CallableDefinitions } from './callableDefinition';
import { makeOptional, timeZone, identifier, userReference } from './fieldSchemas';

export const ACCOUNT_CALLABLES: CallableDefinitions<AccountEndpoints> = {
  createProfile: {
    schema: z.object({
      displayName: z.string(),
      timeZone,
      inviterName: makeOptional(z.string().max(MAX_EMAIL_LENGTH)),
    }),
    service: createProfile,
  },
  syncAccount: { schema: z.object({}), service: syncAccount, options: FULL_CPU_OPTIONS },
  getAccountStatus: { schema: userReference, publicService: getAccountStatus },
  reportError: {
    schema: z.object({
      operation: identifier,
      errorName: identifier,
      errorCode: z.enum(ERROR_CODES),
      stackFrames: z
        .array(z.string().regex(/^[\w$]{0,64}:\d{1,10}:\d{1,10}$/))
        .max(MAX_REPORTED_STACK_FRAME_COUNT),
    }),
    publicService: logErrorReport,
  },
  deleteAccount: {
    schema: z.object({ erasesSentContent: makeOptional(z.boolean()) }),
    service: (context, userId, request, session) =>
      deleteAccount(context, userId, { ...request, ...session }),
  },
};

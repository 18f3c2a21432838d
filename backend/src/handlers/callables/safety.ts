import { REPORT_REASONS, type SafetyEndpoints } from '@poppet/core';
import { z } from 'zod';
import { blockUser, unblockUser } from '../../services/safety/blocks';
import { reportUser } from '../../services/safety/reportUser';
import type { CallableDefinitions } from './callableDefinition';
import { userReference } from './fieldSchemas';

export const SAFETY_CALLABLES: CallableDefinitions<SafetyEndpoints> = {
  blockUser: { schema: userReference, service: blockUser },
  unblockUser: { schema: userReference, service: unblockUser },
  reportUser: {
    schema: userReference.extend({ reason: z.enum(REPORT_REASONS) }),
    service: reportUser,
  },
};

import type { MatchingEndpoints } from '@poppet/core';
import { z } from 'zod';
import { leaveMatch } from '../../services/matching/leaveMatch';
import { joinMatchQueue, leaveMatchQueue } from '../../services/matching/matchQueue';
import { setPrivateOnly } from '../../services/matching/setPrivateOnly';
import type { CallableDefinitions } from './callableDefinition';
import { conversationId, identifier } from './fieldSchemas';

export const MATCHING_CALLABLES: CallableDefinitions<MatchingEndpoints> = {
  setPrivateOnly: { schema: z.object({ privateOnly: z.boolean() }), service: setPrivateOnly },
  joinMatchQueue: { schema: z.object({ requestId: identifier }), service: joinMatchQueue },
  leaveMatchQueue: { schema: z.object({}), service: leaveMatchQueue },
  leaveMatch: { schema: z.object({ conversationId }), service: leaveMatch },
};

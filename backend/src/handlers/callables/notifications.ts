import type { NotificationEndpoints } from '@poppet/core';
import { z } from 'zod';
import { registerPushToken, unregisterPushToken } from '../../services/notifications/pushTokens';
import { clearNotification } from '../../services/notifications/sendEventPush';
import type { CallableDefinitions } from './callableDefinition';
import { userReference, conversationId } from './fieldSchemas';

const MAX_PUSH_TOKEN_LENGTH = 1024;

const token = z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH);

export const NOTIFICATION_CALLABLES: CallableDefinitions<NotificationEndpoints> = {
  registerPushToken: {
    schema: z.object({ token, platform: z.enum(['ios', 'android']) }),
    service: registerPushToken,
  },
  unregisterPushToken: { schema: z.object({ token }), service: unregisterPushToken },
  releasePushToken: {
    schema: userReference.extend({ token }),
    publicService: (context, _callerId, request) =>
      unregisterPushToken(context, request.userId, request),
  },
  clearNotification: {
    schema: z.object({ conversationId, readUntil: z.number() }),
    service: clearNotification,
  },
};

import type { EconomyEndpoints } from '@poppet/core';
import { z } from 'zod';
import { claimDailyReward } from '../../services/coins/claimDailyReward';
import { purchaseItem } from '../../services/coins/purchaseItem';
import { consumeGift, sendGift } from '../../services/gifts/gifts';
import { FULL_CPU_OPTIONS } from '../functionOptions';
import type { CallableDefinitions } from './callableDefinition';
import { eventReference, identifier, makeOptional, timeZone, userId } from './fieldSchemas';

export const ECONOMY_CALLABLES: CallableDefinitions<EconomyEndpoints> = {
  purchase: {
    schema: z.object({ itemId: identifier, requestId: identifier }),
    service: purchaseItem,
  },
  sendGift: {
    schema: eventReference.extend({
      itemId: identifier,
      giftTo: userId,
      body: makeOptional(z.string()),
    }),
    service: sendGift,
    options: FULL_CPU_OPTIONS,
  },
  consumeGift: {
    schema: eventReference.extend({ itemId: identifier, giftId: makeOptional(identifier) }),
    service: consumeGift,
  },
  dailyLogin: {
    schema: z.object({ timeZone }),
    service: claimDailyReward,
    options: FULL_CPU_OPTIONS,
  },
};

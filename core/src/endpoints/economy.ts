import type { EventKey } from '../documents/event';
import type { Endpoint, EventReceipt } from './endpoint';

export interface EconomyEndpoints {
  purchase: Endpoint<{ itemId: string; requestId: string }, { coins: number }>;
  sendGift: Endpoint<EventKey & { itemId: string; giftTo: string; body?: string }, EventReceipt>;
  consumeGift: Endpoint<EventKey & { itemId: string; giftId?: string }, EventReceipt>;
  dailyLogin: Endpoint<
    { timeZone: string },
    { awardedCoins: number; day: string; nextRewardAt: number; remainingDayMs: number }
  >;
}

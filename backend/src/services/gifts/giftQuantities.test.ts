import { spendGift } from './giftQuantities';

it('keeps the latest 50 applied client ids', () => {
  const appliedClientIds = Array.from({ length: 50 }, (_, index) => `gift-${index}`);
  const event = { type: 'gift', senderId: 'ann', giftTo: 'bob', clientId: 'gift-50' };

  const ownership = spendGift({ quantity: 1, readyQuantity: 0, appliedClientIds }, event);

  expect(ownership.appliedClientIds).toEqual([...appliedClientIds.slice(1), 'gift-50']);
});

import { createProfile } from '@poppet/backend/src/services/accounts/createProfile';
import { claimDailyReward } from '@poppet/backend/src/services/coins/claimDailyReward';
import { purchaseItem } from '@poppet/backend/src/services/coins/purchaseItem';
import type { ServiceContext } from '@poppet/backend/src/services/context';
import { saveOutfit } from '@poppet/backend/src/services/profiles/outfits';
import { saveAvatar } from '@poppet/backend/src/services/profiles/saveAvatar';
import { findAuthUser } from '@poppet/backend/src/services/users/authUsers';
import { setMood } from '@poppet/backend/src/services/users/moods';
import { findItem, getOutfit, listWornSlots } from '@poppet/core';
import { backdateContext } from './backdatedContext';
import { DEMO_PASSWORD, getDemoEmail, type DemoAccount } from './demoAccounts';

const ACCOUNT_AGE_DAYS = 14;

function getPaidItemIds({ avatar, purchasedItemIds }: DemoAccount): string[] {
  const wornItems = listWornSlots(avatar).map(({ itemId }) => findItem(itemId));
  return [...wornItems.flatMap(item => (item?.price ? [item.id] : [])), ...purchasedItemIds];
}

/** Goes through the services, so the ledger and the ownership match those of a real account. */
export async function seedAccount(context: ServiceContext, account: DemoAccount): Promise<void> {
  const { userId, displayName, avatar, mood } = account;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (!(await findAuthUser(context.auth, userId))) {
    const credentials = { email: getDemoEmail(account), password: DEMO_PASSWORD };
    await context.auth.createUser({ uid: userId, emailVerified: true, ...credentials });
  }

  const signUpContext = backdateContext(context, { days: ACCOUNT_AGE_DAYS });
  await createProfile(signUpContext, userId, { displayName, timeZone });
  for (let days = ACCOUNT_AGE_DAYS - 1; days >= 0; days--) {
    await claimDailyReward(backdateContext(context, { days }), userId, { timeZone });
  }

  const purchaseContext = backdateContext(context, { days: 4, hours: 2 });
  for (const [index, itemId] of getPaidItemIds(account).entries()) {
    await purchaseItem(purchaseContext, userId, { itemId, requestId: `seed-${index}` });
  }
  await saveAvatar(context, userId, { avatar });
  await saveOutfit(context, userId, { outfit: getOutfit(avatar) });
  await setMood(context, userId, { itemId: mood });
}

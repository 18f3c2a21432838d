import { createFriends } from '../support/accounts';
import { getDrawer, openChat, openDrawer, recordSceneLabels, sendItem } from '../support/chat';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { buyItem, getInventoryGift, openInventoryFromStore } from '../support/store';

test("the last kitten leaves the sender's drawer for the friend's Inventory", async ({
  openApp,
}) => {
  const { ruby, theo } = await createFriends();
  await buyItem(ruby, 'gift_kitten');
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await openChat(rubyPage, theo);

  await sendItem(rubyPage, 'Gifts', 'Kitten');

  await expect(getButton(rubyPage, 'Kitten, 0 left')).toBeDisabled();
  await openInventoryFromStore(theoPage);
  await expect(getInventoryGift(theoPage, 'Kitten')).toContainText('×1');
});

test('candy given to oneself plays when used from the Inventory, which takes one', async ({
  openApp,
}) => {
  const { ruby, theo } = await createFriends();
  await buyItem(ruby, 'gift_candy');
  await buyItem(ruby, 'gift_candy');
  const page = await openApp(ruby);
  await openChat(page, theo);
  await openDrawer(page, 'Gifts');
  await getDrawer(page).getByRole('radio', { name: 'To: me' }).click();
  await getButton(page, 'Candy, 2 left').click();
  await getButton(page, 'Inventory').click();
  await expect(getInventoryGift(page, 'Candy')).toContainText('×2');
  await expect(getInventoryGift(page, 'Candy')).toContainText('1 ready to use');
  const listSceneLabels = await recordSceneLabels(page);

  await getButton(page, 'Use Candy').click();

  await expect.poll(listSceneLabels).toContainEqual(expect.stringMatching(/^You ate/));
  await getButton(page, 'Inventory').click();
  await expect(getInventoryGift(page, 'Candy')).toContainText('×1');
});

import { createTestSession } from '../testing/createTestSession';
import { buildBlock, buildNotification } from '../testing/documents';
import { selectNotifications } from './notificationSelectors';

it('hides the notifications of a blocked user', async () => {
  const session = await createTestSession({
    blocks: [buildBlock({ blockedId: 'bob' })],
    notifications: [buildNotification({ actorId: 'bob' })],
  });

  expect(session.select(selectNotifications)).toEqual([]);
});

it('hides a notification whose type belongs to a later release', async () => {
  const session = await createTestSession({
    notifications: [buildNotification({ type: 'birthday' })],
  });

  expect(session.select(selectNotifications)).toEqual([]);
});

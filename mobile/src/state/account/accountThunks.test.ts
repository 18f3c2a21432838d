import { AppError } from '@poppet/core';
import { selectChats } from '../chats/chatSelectors';
import { draftChanged, selectDraft } from '../composer/draftsSlice';
import { sendPhoto } from '../composer/sendThunks';
import { selectUnsentCount } from '../outbox/outboxSelectors';
import { createChatSession, sendText } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { CONVERSATION_ID } from '../testing/documents';
import { mockEndpoints } from '../testing/fakeBackend';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { deleteAccount, signOut } from './accountThunks';

mockEndpoints({ deleteAccount: null });

let session, auth;

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession();
  ({ auth } = session.services.firebaseClient);
  session.services.pushService.onToken.emit({ token: 'device-1', platform: 'ios' });
});

describe('signOut', () => {
  it('unregisters the push token while the user is still signed in', async () => {
    holdNextCall(session.backend.endpoints.unregisterPushToken);

    session.dispatch(signOut());
    await flushPromises();

    expect(session.backend.endpoints.unregisterPushToken).toHaveBeenCalledWith({
      token: 'device-1',
    });
    expect(auth.signOut).not.toHaveBeenCalled();
  });

  it('deletes stored data and queued photos, also offline', async () => {
    session.environment.setOnline(false);
    await session.dispatch(
      sendPhoto(CONVERSATION_ID, { uri: 'file:///a.jpg', mime: 'image/jpeg', width: 1, height: 1 }),
    );

    await session.dispatch(signOut());

    expect(session.environment.getStoredValues()).toEqual({});
    expect(session.services.fileStore.deleteFile).toHaveBeenCalledTimes(1);
    expect(auth.signOut).toHaveBeenCalledTimes(1);
  });

  it('stores nothing that happens afterwards', async () => {
    const write = holdNextCall(session.writes.createEvent);
    await sendText(session, 'one');
    await session.dispatch(signOut());

    await write.release();
    await session.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: 'late' }));
    await session.stop();
    await jest.runAllTimersAsync();

    expect(session.environment.getStoredValues()).toEqual({});
  });
});

it("shows the next account nothing of a previous account's expired session", async () => {
  session.environment.setOnline(false);
  await sendText(session, 'queued');
  await session.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: 'secret' }));
  await session.stop();

  const storedValues = session.environment.getStoredValues();
  const nextSession = await createTestSession({ userId: 'theo', isOnline: false, storedValues });

  expect(nextSession.select(selectChats)).toEqual([]);
  expect(nextSession.select(selectDraft, CONVERSATION_ID)).toBe('');
  expect(nextSession.select(selectUnsentCount)).toBe(0);
});

describe('deleteAccount', () => {
  it('deletes nothing if the password is wrong', async () => {
    auth.reauthenticate.mockRejectedValue(new AppError('invalid_credentials', 'wrong password'));

    const result = session.dispatch(deleteAccount('wrong'));

    await expect(result).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(session.backend.endpoints.deleteAccount).not.toHaveBeenCalled();
  });

  it('signs out once, although the listener also reports the deletion', async () => {
    session.backend.endpoints.deleteAccount.mockImplementation(async () =>
      session.backend.update({ user: null }),
    );

    await session.dispatch(deleteAccount('password'));

    expect(auth.signOut).toHaveBeenCalledTimes(1);
  });

  it.each([
    [500, 1],
    [null, 0],
  ])(
    'with deletionStartedAt %s, calls the endpoint %i times at the start',
    async (deletionStartedAt, callCount) => {
      const { backend } = await createTestSession({ user: { deletionStartedAt } });

      expect(backend.endpoints.deleteAccount).toHaveBeenCalledTimes(callCount);
    },
  );

  it('ends the session when another device deletes the account', async () => {
    session.backend.update({ user: null });
    await flushPromises();

    expect(auth.signOut).toHaveBeenCalledTimes(1);
    expect(session.environment.getStoredValues()).toEqual({});
  });
});

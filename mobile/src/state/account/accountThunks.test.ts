import { AppError } from '@poppet/core';
import { selectChats } from '../chats/chatSelectors';
import { composerModeChanged } from '../composer/composerModesSlice';
import { draftChanged, selectDraft } from '../composer/draftsSlice';
import { sendPhotos } from '../composer/sendThunks';
import { selectUnsentCount } from '../outbox/outboxSelectors';
import { createChatSession, sendText } from '../testing/createChatSession';
import { createTestSession } from '../testing/createTestSession';
import { CONVERSATION_ID } from '../testing/documents';
import { mockEndpoints } from '../testing/fakeBackend';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { runSessionTimers } from '../testing/runSessionTimers';
import { setOwnMood } from '../user/moodSender';
import { deleteAccount, signOut } from './accountThunks';
import { resolveEndedSession } from './sessionEnd';

mockEndpoints({ deleteAccount: null });

let session, auth;

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession();
  ({ auth } = session.services.firebaseClient);
  session.services.pushService.onToken.emit({ token: 'device-1', platform: 'ios' });
});

describe('signOut', () => {
  it('waits for no server', async () => {
    session.backend.firebaseClient.callEndpoint.mockReturnValue(new Promise(() => {}));

    await session.dispatch(signOut());

    expect(auth.signOut).toHaveBeenCalledTimes(1);
  });

  it('removes the saved user id, without which no push is shown', async () => {
    const { deviceStorage } = session.services;
    await deviceStorage.setItem('poppet/signedInUserId', 'ann');

    await session.dispatch(signOut());

    expect(await deviceStorage.getItem('poppet/signedInUserId')).toBeNull();
  });

  it('deletes stored data and queued photos, also offline', async () => {
    session.environment.setOnline(false);
    await session.dispatch(
      sendPhotos(CONVERSATION_ID, [
        { uri: 'file:///a.jpg', mime: 'image/jpeg', width: 1, height: 1 },
      ]),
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
    await runSessionTimers();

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

  it('succeeds if the request times out after the deletion has started', async () => {
    session.backend.endpoints.deleteAccount.mockImplementation(async () => {
      session.backend.updateUser({ deletionStartedAt: 500 });
      throw new AppError('timeout', 'no response');
    });

    await session.dispatch(deleteAccount('password'));

    expect(auth.signOut).toHaveBeenCalledTimes(1);
  });

  it('fails if the request times out before the deletion has started', async () => {
    session.backend.endpoints.deleteAccount.mockRejectedValue(
      new AppError('timeout', 'no response'),
    );

    await expect(session.dispatch(deleteAccount('password'))).rejects.toMatchObject({
      code: 'timeout',
    });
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

describe('a change in Auth', () => {
  it('is not checked for at the start, which would read every document twice', () => {
    expect(auth.refreshUser).not.toHaveBeenCalled();
  });

  it('is checked for on each return to the foreground', () => {
    auth.refreshUser.mockClear();

    session.environment.setForeground(false);
    session.environment.setForeground(true);

    expect(auth.refreshUser).toHaveBeenCalledTimes(1);
  });

  it('is checked for at once when another phone changes the password', () => {
    auth.refreshUser.mockClear();

    session.backend.updateUser({ sessionsRevokedAt: 500 });

    expect(auth.refreshUser).toHaveBeenCalledTimes(1);
  });

  it('reaches the server if it is a new address', () => {
    session.backend.endpoints.syncAccount.mockClear();

    session.backend.setAuthUser({ email: 'new@example.com' });

    expect(session.backend.endpoints.syncAccount).toHaveBeenCalledTimes(1);
  });
});

describe('a session that Auth has ended', () => {
  async function resolveSession() {
    await session.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text: 'draft' }));
    await session.stop();
    const { services, environment } = session;
    return resolveEndedSession({ userId: 'ann', services, storage: environment.storage });
  }
  const getStoredKeys = () => Object.keys(session.environment.getStoredValues());

  it('leaves only what was not sent on the phone', async () => {
    await resolveSession();

    expect(getStoredKeys()).toEqual(['poppet/ann/drafts/ann_theo']);
  });

  it.each([
    ['a mood', setOwnMood('mood_happy'), 'poppet/ann/pendingMood'],
    [
      'the text of an edit',
      composerModeChanged({
        conversationId: CONVERSATION_ID,
        mode: { type: 'edit', clientId: 'event-1', text: 'hello' },
      }),
      'poppet/ann/composerModes/ann_theo',
    ],
  ])('keeps %s that the server does not have', async (_name, action, expectedKey) => {
    session.environment.setOnline(false);
    await session.dispatch(action);

    await resolveSession();

    expect(getStoredKeys()).toContain(expectedKey);
  });

  it('leaves nothing of a deleted account', async () => {
    session.backend.endpoints.getAccountStatus.mockResolvedValue({ status: 'deleted' });

    await resolveSession();

    expect(getStoredKeys()).toEqual([]);
  });

  it('has an unknown reason if the server does not answer', async () => {
    session.backend.endpoints.getAccountStatus.mockRejectedValue(
      new AppError('timeout', 'no response'),
    );

    expect(await resolveSession()).toBe('unknown');
  });

  it('stores no chat when it stops', async () => {
    session.backend.setAuthUser(null);

    await session.stop();

    expect(getStoredKeys()).toEqual([]);
  });
});

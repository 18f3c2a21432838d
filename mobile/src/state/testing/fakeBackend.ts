import { AppError, applyChatSettingsChange, DELETED_EVENT_CONTENT } from '@poppet/core';
import { applyChange } from '../outbox/eventChange';
import { buildEvent, buildUser, USER_ID } from './documents';
import { createObservableValue } from './fakeEnvironment';
import { createFakeListeners, getEvents, getNewerEvents, getPage } from './fakeListeners';

const FIRST_SERVER_TIME = 10_000;

export const resolveWith = (value?) => jest.fn(async () => value);

let sharedResponses = {};

/** Sets the `responses` of every backend in the calling test file or `describe` block. */
export function mockEndpoints(responses) {
  beforeEach(() => {
    sharedResponses = { ...sharedResponses, ...responses };
  });
  afterEach(() => {
    sharedResponses = {};
  });
}

function createFailingEndpoint(name) {
  return jest.fn(async () => {
    throw new Error(`the test did not set up the endpoint ${name}`);
  });
}

function createFakeAuth(userId) {
  const authUser = { userId: userId ?? USER_ID, email: 'ann@example.com', isEmailVerified: true };
  const currentUser = createObservableValue(userId && authUser);
  const signIn = async () => {
    currentUser.set(authUser);
    return authUser;
  };
  const auth = {
    observeUser: jest.fn(currentUser.observe),
    signUp: jest.fn(signIn),
    signIn: jest.fn(signIn),
    signOut: jest.fn(async () => currentUser.set(null)),
    sendPasswordReset: resolveWith(),
    reauthenticate: resolveWith(),
    changeEmail: resolveWith(),
    changePassword: resolveWith(),
    sendVerificationEmail: resolveWith(),
    refreshUser: resolveWith(authUser),
    getIdToken: resolveWith('id-token'),
  };
  return { auth, setAuthUser: fields => currentUser.set(fields && { ...authUser, ...fields }) };
}

/**
 * An in-memory server with its `FirebaseClient`. It stores events and settings, and runs no
 * trigger. `userId: null` starts signed out, and `user: null` without a profile. `responses` maps an
 * endpoint to its response. Apart from those that a session calls by itself, other endpoints fail.
 */
export function createFakeBackend({
  userId = USER_ID,
  user = {},
  responses = {},
  ...initialData
} = {}) {
  const data = {
    user: user && buildUser(user),
    matchQueueEntry: null,
    dailyActivity: null,
    ownership: [],
    friendships: [],
    removedFriendships: [],
    blocks: [],
    conversations: [],
    notifications: [],
    events: [],
    coinLedger: [],
    ...initialData,
  };
  const { listeners, notifyListeners, ...listenerControls } = createFakeListeners(data);
  const { auth, setAuthUser } = createFakeAuth(userId);

  function update(changes) {
    Object.assign(data, changes);
    notifyListeners('live');
  }
  const updateUser = fields => update({ user: { ...(data.user ?? buildUser()), ...fields } });
  const addEvent = event => update({ events: [...data.events, event] });
  const findEvent = clientId => data.events.find(event => event.clientId === clientId);

  const canceledIds = new Set();

  /** Changes a stored event as the server does, with an `updatedAt` after every other time. */
  function changeEvent(clientId, fields) {
    const times = data.events.map(event => event.updatedAt ?? event.createdAt);
    const updatedAt = Math.max(...times) + 1;
    const change = event =>
      event.clientId === clientId ? { ...event, ...fields, updatedAt } : event;
    update({ events: data.events.map(change) });
    return null;
  }
  const deleteEvent = clientId =>
    changeEvent(clientId, {
      ...DELETED_EVENT_CONTENT,
      ...(findEvent(clientId)?.type !== 'gift' && { deletedAt: 1 }),
    });
  const reviseEvent = change =>
    changeEvent(
      change.clientId,
      applyChange(findEvent(change.clientId), { ...change, userId, queuedAt: 1 }),
    );

  function commitEvent(event) {
    const createdAt = Math.max(FIRST_SERVER_TIME, ...data.events.map(each => each.createdAt + 1));
    if (!findEvent(event.clientId)) addEvent(buildEvent({ senderId: userId, ...event, createdAt }));
    if (canceledIds.has(event.clientId)) deleteEvent(event.clientId);
    return { createdAt: findEvent(event.clientId).createdAt };
  }

  const definedEndpoints = {
    markConversationRead: resolveWith(null),
    registerPushToken: resolveWith(null),
    releasePushToken: resolveWith(null),
    syncAccount: resolveWith(null),
    getAccountStatus: resolveWith({ status: 'active' }),
    dailyLogin: resolveWith({
      awardedCoins: 0,
      day: '2027-01-09',
      nextRewardAt: 1799539200000,
      remainingDayMs: 43_200_000,
    }),
    updateChatSettings: jest.fn(async change =>
      updateUser(applyChatSettingsChange(data.user, change, Date.now())),
    ),
    sendGift: jest.fn(async request =>
      commitEvent({ ...request, type: 'gift', body: request.body ?? null }),
    ),
    consumeGift: jest.fn(async request => commitEvent({ ...request, type: 'gift_use' })),
    deleteEvent: jest.fn(async ({ clientId }) => deleteEvent(clientId)),
    cancelEvent: jest.fn(async ({ clientId }) => {
      canceledIds.add(clientId);
      return deleteEvent(clientId);
    }),
    editEvent: jest.fn(async request => reviseEvent({ ...request, type: 'edit' })),
    setReaction: jest.fn(async request => reviseEvent({ ...request, type: 'reaction' })),
    resolveDeniedEvent: jest.fn(async ({ clientId }) => {
      if (!findEvent(clientId)) throw new AppError('event_refused', `${clientId} is not stored`);
      return { createdAt: findEvent(clientId).createdAt };
    }),
  };
  for (const [name, response] of Object.entries({ ...sharedResponses, ...responses })) {
    definedEndpoints[name] = resolveWith(response);
  }
  const endpoints = new Proxy(definedEndpoints, {
    get: (mocks, name) => (mocks[name] ??= createFailingEndpoint(name)),
  });

  const firebaseClient = {
    functionsUrl: 'https://functions.example.com',
    auth,
    listeners,
    queries: {
      getOlderEvents: jest.fn(async (id, cursor) => getPage(getEvents(data, id), cursor)),
      getNewerEvents: jest.fn(async (id, cursor) =>
        getNewerEvents(getEvents(data, id), cursor.createdAt),
      ),
      getEventsAround: jest.fn(async (id, time) => ({
        older: getPage(getEvents(data, id), { createdAt: time + 1 }),
        newer: getNewerEvents(getEvents(data, id), time),
      })),
      getEvent: jest.fn(async ({ clientId }) => findEvent(clientId) ?? null),
      getPhotoEvents: jest.fn(async (id, cursor) =>
        getPage(
          getEvents(data, id).filter(({ type }) => type === 'photo'),
          cursor,
        ),
      ),
      getInvites: resolveWith([]),
      getCoinLedgerPage: jest.fn(async (_userId, cursor) => getPage(data.coinLedger, cursor)),
    },
    writes: {
      createEvent: jest.fn(async event =>
        findEvent(event.clientId)
          ? { status: 'denied' }
          : { status: 'created', ...commitEvent(event) },
      ),
      reportTyping: resolveWith(),
      setNotificationSetting: jest.fn(async (_userId, name, isEnabled) =>
        updateUser({
          notificationSettings: { ...data.user.notificationSettings, [name]: isEnabled },
        }),
      ),
      setPrivacySetting: jest.fn(async (_userId, name, isShared) =>
        updateUser({ privacySettings: { ...data.user.privacySettings, [name]: isShared } }),
      ),
      markNotificationsRead: jest.fn(async (_userId, ids) => {
        const markRead = entry => (ids.includes(entry.id) ? { ...entry, readAt: 1 } : entry);
        update({ notifications: data.notifications.map(markRead) });
      }),
    },
    callEndpoint: jest.fn((name, request) => endpoints[name](request)),
    reconnect: resolveWith(),
  };

  return {
    firebaseClient,
    data,
    endpoints,
    update,
    updateUser,
    addEvent,
    changeEvent,
    setAuthUser,
    ...listenerControls,
  };
}

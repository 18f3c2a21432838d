import { AppError } from '@poppet/core';
import { PAGE_SIZE } from '../../api/firebaseClient';

export function getPage(documents, cursor?) {
  const page = documents
    .filter(({ createdAt }) => createdAt < (cursor?.createdAt ?? Infinity))
    .sort((first, second) => second.createdAt - first.createdAt)
    .slice(0, PAGE_SIZE);
  return { documents: page, hasOlder: page.length === PAGE_SIZE };
}

export function getNewerEvents(events, time) {
  return events
    .filter(({ createdAt }) => createdAt > time)
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(0, PAGE_SIZE);
}

export function getEvents(data, conversationId) {
  return data.events.filter(event => event.conversationId === conversationId);
}

function toCollectionUpdate(documents, previousDocuments, kind) {
  if (!previousDocuments) return { kind: 'initial', documents, removedIds: [] };

  const previousJson = new Set(previousDocuments.map(document => JSON.stringify(document)));
  const ids = new Set(documents.map(({ id }) => id));
  return {
    kind,
    documents: documents.filter(document => !previousJson.has(JSON.stringify(document))),
    removedIds: previousDocuments.map(({ id }) => id).filter(id => !ids.has(id)),
  };
}

/** A `ListenerApi` over `data`. Like the real one, it reports new objects each time. */
export function createFakeListeners(data) {
  const subscriptions = new Set();
  let isPaused = false;

  function notify(subscription, kind) {
    if (isPaused || !subscriptions.has(subscription)) return;
    const previousJson = subscription.json;
    subscription.json = JSON.stringify(subscription.read());
    if (subscription.json === previousJson) return;

    const previous = previousJson && JSON.parse(previousJson);
    subscription.observer.onNext(
      subscription.toValue(JSON.parse(subscription.json), previous, kind),
    );
  }

  function defineListener(name, read, toValue = value => value) {
    const observe = (...parameters) => {
      const observer = parameters.pop();
      const subscription = { name, observer, toValue, read: () => read(...parameters) };
      subscriptions.add(subscription);
      void Promise.resolve().then(() => notify(subscription, 'live'));
      return () => subscriptions.delete(subscription);
    };
    return { [name]: observe };
  }

  /** A test whose documents have no `updatedAt` always gets the whole collection. */
  function defineChangeListener(name, getDocuments) {
    const observe = (_userId, syncedUntil, observer) => {
      const isPartial = Boolean(syncedUntil);
      const read = () =>
        getDocuments().filter(({ updatedAt }) => !isPartial || updatedAt > syncedUntil);
      const toUpdate = (...parameters) => ({ ...toCollectionUpdate(...parameters), isPartial });
      return defineListener(name, read, toUpdate)[name](observer);
    };
    return { [name]: observe };
  }

  const findSubscriptions = name => [...subscriptions].filter(entry => entry.name === name);
  const notifyListeners = kind => [...subscriptions].forEach(entry => notify(entry, kind));

  return {
    listeners: {
      ...defineListener('observeUser', () => data.user),
      ...defineListener('observeMatchQueueEntry', () => data.matchQueueEntry),
      ...defineListener('observeDailyActivity', () => data.dailyActivity),
      ...defineChangeListener('observeOwnership', () => data.ownership),
      ...defineChangeListener('observeFriendships', () => data.friendships),
      ...defineChangeListener('observeRemovedFriendships', () => data.removedFriendships),
      ...defineListener('observeBlocks', () => data.blocks, toCollectionUpdate),
      ...defineChangeListener('observeConversations', () => data.conversations),
      ...defineListener('observeNotifications', () => data.notifications, toCollectionUpdate),
      ...defineListener('observeLatestEvents', id => getPage(getEvents(data, id))),
      ...defineListener('observeChangedEvents', (id, since) =>
        getEvents(data, id).filter(({ updatedAt }) => updatedAt >= since),
      ),
      ...defineListener(
        'observeEvent',
        ({ clientId }) => data.events.find(event => event.clientId === clientId) ?? null,
      ),
      ...defineListener('observeTyping', () => undefined),
    },
    notifyListeners,
    getListenerCount: () => subscriptions.size,
    emitPartnerTyping: () => findSubscriptions('observeTyping')[0].observer.onNext(),
    pauseListeners() {
      isPaused = true;
    },
    resumeListeners() {
      isPaused = false;
      notifyListeners('catch_up');
    },
    failListener(name, errorCode) {
      for (const subscription of findSubscriptions(name)) {
        subscriptions.delete(subscription);
        subscription.observer.onError(new AppError(errorCode, `${name} failed`));
      }
    },
  };
}

import { createFakeBackend, resolveWith } from './fakeBackend';

const MEDIA_URL_PREFIX = 'https://functions.example.com/media/';

/** Returns a subscribe function. Its `emit` method calls the current listeners. */
function createEventSource() {
  const listeners = new Set();
  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return Object.assign(subscribe, {
    emit: value => listeners.forEach(listener => listener(value)),
  });
}

function createPermissionOwner() {
  return { getPermission: resolveWith('granted'), requestPermission: resolveWith('granted') };
}

export function createFakeServices(backend = createFakeBackend({ userId: null })) {
  return {
    firebaseClient: backend.firebaseClient,
    links: { downloadUrl: 'https://example.com/download', supportEmail: 'support@example.com' },
    mediaStore: {
      upload: resolveWith({ url: `${MEDIA_URL_PREFIX}photo` }),
      remove: resolveWith(),
      isOwnUrl: url => url.startsWith(MEDIA_URL_PREFIX),
    },
    pushService: {
      register: resolveWith(),
      onToken: createEventSource(),
      onOpen: createEventSource(),
    },
    notificationPresenter: {
      ...createPermissionOwner(),
      showBanner: resolveWith(),
      dismissAll: resolveWith(),
      onOpen: createEventSource(),
    },
    photoPicker: { pickPhoto: resolveWith({ status: 'canceled' }) },
    contactsService: { ...createPermissionOwner(), getContacts: resolveWith([]) },
    shareService: { shareImage: resolveWith(), shareLink: resolveWith() },
    fileStore: {
      saveFile: resolveWith(),
      deleteFile: resolveWith(),
      getFileUri: fileName => `file:///documents/${fileName}`,
    },
    hapticsService: { playHaptic: jest.fn() },
    systemSettings: { openAppSettings: resolveWith() },
  };
}

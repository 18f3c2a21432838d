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

function createFakeDeviceStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

function createPermissionOwner() {
  return { getPermission: resolveWith('granted'), requestPermission: resolveWith('granted') };
}

/** `recorders` and `playbacks` hold those that are running. */
function createFakeAudioService() {
  const recorders = new Set();
  const playbacks = new Set();

  async function startRecording() {
    const startTime = Date.now();
    const recorder = {
      getStatus: () => ({ isRecording: true, durationMs: Date.now() - startTime, decibels: -20 }),
      stop: async () => recorders.delete(recorder) && 'file:///caches/recording.m4a',
      deleteFile: resolveWith(),
    };
    recorders.add(recorder);
    return recorder;
  }

  function playVoice(options) {
    playbacks.add(options);
    return () => playbacks.delete(options);
  }

  return {
    ...createPermissionOwner(),
    recorders,
    playbacks,
    startRecording: jest.fn(startRecording),
    playVoice: jest.fn(playVoice),
    playEffect: resolveWith(),
  };
}

export function createFakeServices(backend = createFakeBackend({ userId: null })) {
  return {
    firebaseClient: backend.firebaseClient,
    errorReporter: { reportError: jest.fn() },
    deviceStorage: createFakeDeviceStorage(),
    links: { supportEmail: 'support@example.com' },
    mediaStore: {
      upload: resolveWith({ url: `${MEDIA_URL_PREFIX}photo` }),
      remove: resolveWith(),
      isOwnUrl: url => url.startsWith(MEDIA_URL_PREFIX),
    },
    pushService: {
      register: resolveWith(),
      unregister: resolveWith(),
      setPushHandler: jest.fn(),
      onToken: createEventSource(),
      onOpen: createEventSource(),
    },
    notificationPresenter: {
      ...createPermissionOwner(),
      showBanner: resolveWith(),
      replaceNotification: resolveWith(),
      dismissNotifications: resolveWith(),
      setBadgeCount: resolveWith(),
      dismissAll: resolveWith(),
      onOpen: createEventSource(),
    },
    photoPicker: { pickPhotos: resolveWith({ status: 'canceled' }) },
    photoLibrary: { savePhoto: resolveWith('saved') },
    audioService: createFakeAudioService(),
    contactsService: { ...createPermissionOwner(), getContacts: resolveWith([]) },
    shareService: {
      shareImage: resolveWith(),
      shareLink: resolveWith(),
      composeTextMessage: resolveWith(),
    },
    linkService: { onOpen: createEventSource() },
    fileStore: {
      saveFile: resolveWith(),
      deleteFile: resolveWith(),
      getFileUri: fileName => `file:///documents/${fileName}`,
    },
    downloadCache: {
      loadFile: jest.fn(async (_url, fileName) => `file:///caches/${fileName}`),
      deleteFile: resolveWith(),
      clear: resolveWith(),
    },
    hapticsService: { playHaptic: jest.fn() },
    systemSettings: { openAppSettings: resolveWith() },
  };
}

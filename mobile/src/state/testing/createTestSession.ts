import { startSession } from '../startSession';
import { USER_ID } from './documents';
import { createFakeBackend } from './fakeBackend';
import { createFakeEnvironment } from './fakeEnvironment';
import { createFakeServices } from './fakeServices';
import { flushPromises } from './flushPromises';

const runningSessions = [];

afterEach(() => Promise.all(runningSessions.splice(0).map(session => session.stop())));

async function startTestSession({ userId, backend, environment }) {
  const services = createFakeServices(backend);
  const session = await startSession({ userId, services, environment });
  runningSessions.push(session);
  await flushPromises();

  /** Simulates the end of the process: the new session gets only what is in storage by now. */
  async function restart({ isOnline = true } = {}) {
    const storedValues = environment.getStoredValues();
    await session.stop();
    return startTestSession({
      userId,
      backend,
      environment: createConnectedEnvironment(backend, { isOnline, storedValues }),
    });
  }

  return {
    ...session,
    services,
    backend,
    environment,
    restart,
    select: (selector, ...parameters) => selector(session.store.getState(), ...parameters),
    /** Dispatches an action or a thunk, and lets the work that it starts run. */
    async dispatch(action) {
      await session.store.dispatch(action);
      await flushPromises();
    },
  };
}

/** The backend's listeners report nothing while this environment is offline. */
function createConnectedEnvironment(backend, options) {
  const environment = createFakeEnvironment(options);
  environment.observeConnectivity(isOnline =>
    isOnline ? backend.resumeListeners() : backend.pauseListeners(),
  );
  return environment;
}

/** Starts a real session on fakes. `data` holds the documents of `createFakeBackend`. */
export function createTestSession({ userId = USER_ID, isOnline, storedValues, ...data } = {}) {
  const backend = createFakeBackend({ userId, ...data });
  const environment = createConnectedEnvironment(backend, { isOnline, storedValues });
  return startTestSession({ userId, backend, environment });
}

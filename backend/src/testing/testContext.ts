import { milliseconds } from 'date-fns/milliseconds';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';
import { createContext } from '../createContext';
import { isQueryIndexed } from './indexCoverage';
import { recordQueries } from './recordQueries';

const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST, JEST_WORKER_ID } = process.env;
if (!FIRESTORE_EMULATOR_HOST || !FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is not set');
}

export const START_TIME_MS = Date.parse('2025-03-10T12:00:00Z');

// Each worker has a project of its own, in which no trigger runs.
const projectId = `demo-services-${JEST_WORKER_ID}`;
const app = initializeApp({ projectId });
let timeMs = START_TIME_MS;
let listQueries;

export const renderer = { renderPicture: jest.fn() };

/** Every test starts with empty emulators, fresh mocks and the clock stopped at START_TIME_MS. */
export const context = {
  ...createContext(app, {
    mailer: { sendEmail: jest.fn() },
    pushSender: { sendPush: jest.fn() },
    loadRenderer: async () => renderer,
    functionsUrl: 'https://functions.poppet.test',
    appDownloadUrl: 'https://poppet.test/download',
    supportEmail: 'support@poppet.test',
  }),
  getTime: () => Timestamp.fromMillis(timeMs),
  getRandomNumber: jest.fn(),
  logInfo: jest.fn(),
  logError: jest.fn(),
};

export function advanceTime(duration) {
  timeMs += milliseconds(duration);
}

export function getPushPayloads() {
  return context.pushSender.sendPush.mock.calls.map(([{ token }, push]) => ({ token, ...push }));
}

/** Returns what each push displays. */
export function getSentPushes() {
  return getPushPayloads().map(({ token, title, body, target }) => ({
    token,
    title,
    body,
    target,
  }));
}

export function getSentEmails() {
  return context.mailer.sendEmail.mock.calls.map(([email]) => email);
}

async function clearEmulator(host, resourcePath) {
  const url = `http://${host}/emulator/v1/projects/${projectId}/${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} failed: ${await response.text()}`);
}

beforeEach(async () => {
  timeMs = START_TIME_MS;
  jest.restoreAllMocks();
  jest.resetAllMocks();
  listQueries = recordQueries();
  context.pushSender.sendPush.mockResolvedValue('sent');
  context.getRandomNumber.mockReturnValue(0.99);
  await clearEmulator(FIRESTORE_EMULATOR_HOST, 'databases/(default)/documents');
  await clearEmulator(FIREBASE_AUTH_EMULATOR_HOST, 'accounts');
});

// The emulator runs a query that has no index, which Firestore refuses.
afterEach(() => expect(listQueries().filter(query => !isQueryIndexed(query))).toEqual([]));

afterAll(async () => {
  await context.database.firestore.terminate();
  await deleteApp(app);
});

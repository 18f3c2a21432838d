import { createTestSession } from '../testing/createTestSession';
import { lookUpContacts } from './contactThunks';

const EMAILS = Array.from({ length: 1200 }, (_, index) => `contact${index}@example.com`);

let session;
let abortController;

const getBatchSizes = () =>
  session.backend.endpoints.findContacts.mock.calls.map(([{ emails }]) => emails.length);

beforeEach(async () => {
  session = await createTestSession();
  session.backend.endpoints.findContacts.mockResolvedValue({ users: [] });
  abortController = new AbortController();
});

it('sends at most 500 addresses in a request', async () => {
  await session.dispatch(lookUpContacts(EMAILS, abortController.signal));

  expect(getBatchSizes()).toEqual([500, 500, 200]);
});

it('looks an address up once in a session', async () => {
  await session.dispatch(lookUpContacts(EMAILS.slice(0, 10), abortController.signal));

  await session.dispatch(lookUpContacts(EMAILS.slice(0, 11), abortController.signal));

  expect(getBatchSizes()).toEqual([10, 1]);
});

it('sends no further request after an abort', async () => {
  const lookup = session.dispatch(lookUpContacts(EMAILS, abortController.signal));

  abortController.abort();
  await lookup;

  expect(getBatchSizes()).toEqual([500]);
});

import { createChatSession } from '../testing/createChatSession';
import { buildEvent, CONVERSATION_ID } from '../testing/documents';
import { selectIsPartnerTyping } from '../timeline/openChatSlice';
import { draftChanged } from './draftsSlice';

let session;

const typeText = text => session.dispatch(draftChanged({ conversationId: CONVERSATION_ID, text }));
const isPartnerTyping = () => session.select(selectIsPartnerTyping, CONVERSATION_ID);

beforeEach(async () => {
  jest.useFakeTimers();
  session = await createChatSession();
});

it('writes twice during five seconds of typing', async () => {
  for (let length = 1; length <= 10; length++) {
    await typeText('a'.repeat(length));
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(session.writes.reportTyping).toHaveBeenCalledTimes(2);
});

it('writes nothing while offline', async () => {
  session.environment.setOnline(false);

  await typeText('a');

  expect(session.writes.reportTyping).not.toHaveBeenCalled();
});

it('keeps the indicator while writes keep arriving', async () => {
  session.backend.emitPartnerTyping();
  await jest.advanceTimersByTimeAsync(3000);

  session.backend.emitPartnerTyping();
  await jest.advanceTimersByTimeAsync(3000);

  expect(isPartnerTyping()).toBe(true);
});

it('clears the indicator five seconds after the last write', async () => {
  session.backend.emitPartnerTyping();

  await jest.advanceTimersByTimeAsync(5000);

  expect(isPartnerTyping()).toBe(false);
});

it("clears the indicator when the partner's event arrives", () => {
  session.backend.emitPartnerTyping();

  session.backend.addEvent(buildEvent());

  expect(isPartnerTyping()).toBe(false);
});

import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { buildConversation } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { pressButton, queryButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ joinMatchQueue: null, leaveMatchQueue: null });

let backend, environment, services;

const startSearch = () => pressButton('Find me a new friend');

function reportMatch(requestId) {
  return act(async () =>
    backend.update({
      conversations: [buildConversation({ isMatch: true })],
      matchQueueEntry: { requestId, status: 'matched', conversationId: 'ann_theo' },
    }),
  );
}

beforeEach(async () => {
  installFakeTimers();
  const session = await renderScreen({ tab: 'Friends', user: { privateOnly: false } });
  ({ backend, environment, services } = session);
});

it('opens the chat with the match', async () => {
  await startSearch();
  const [{ requestId }] = backend.endpoints.joinMatchQueue.mock.lastCall;

  await reportMatch(requestId);
  await advanceTime(2000);

  expect(queryButton('Add as friend')).toBeOnTheScreen();
});

it('does not replace a screen that opened over the match', async () => {
  const preview = { displayName: 'Mika', avatar: null, relation: 'stranger' };
  backend.endpoints.getInvitePreview.mockResolvedValue(preview);
  await startSearch();
  const [{ requestId }] = backend.endpoints.joinMatchQueue.mock.lastCall;
  await act(async () => services.linkService.onOpen.emit('poppet://invite/K7M10QRS9XYZ'));

  await reportMatch(requestId);
  await advanceTime(2000);

  expect(queryButton('Accept invite')).toBeOnTheScreen();
});

it('ignores the result of an earlier search', async () => {
  await startSearch();

  await reportMatch('earlier-request');

  expect(screen.getByText('Finding someone new…')).toBeOnTheScreen();
});

it('stays in the queue until the timeout', async () => {
  await startSearch();

  await advanceTime(59_999);

  expect(backend.endpoints.leaveMatchQueue).not.toHaveBeenCalled();
});

it('times out after 60 seconds', async () => {
  await startSearch();

  await advanceTime(60_000);

  expect(screen.getByText('No one available, try later')).toBeOnTheScreen();
  expect(backend.endpoints.leaveMatchQueue).toHaveBeenCalledTimes(1);
});

it.each(['Cancel', 'Back'])('leaves the queue on %s', async label => {
  await startSearch();

  await pressButton(label);

  expect(backend.endpoints.leaveMatchQueue).toHaveBeenCalledTimes(1);
});

it('joins again after a failure', async () => {
  backend.endpoints.joinMatchQueue.mockRejectedValueOnce(new AppError('timeout', 'no response'));
  await startSearch();

  await pressButton('Try again');

  expect(backend.endpoints.joinMatchQueue).toHaveBeenCalledTimes(2);
});

it('joins again after the listener of the queue entry failed', async () => {
  await startSearch();
  await act(async () => backend.failListener('observeMatchQueueEntry', 'unknown'));

  await pressButton('Try again');

  expect(backend.endpoints.joinMatchQueue).toHaveBeenCalledTimes(2);
});

it('joins only after the listener of the queue entry has answered', async () => {
  backend.pauseListeners();
  await startSearch();
  const earlyJoinCount = backend.endpoints.joinMatchQueue.mock.calls.length;

  await act(async () => backend.resumeListeners());

  expect(earlyJoinCount).toBe(0);
  expect(backend.endpoints.joinMatchQueue).toHaveBeenCalledTimes(1);
});

it('reports a timeout if the listener of the queue entry does not answer', async () => {
  backend.pauseListeners();
  await startSearch();

  await advanceTime(15_000);

  expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
});

it('needs a connection to start', async () => {
  await act(async () => environment.setOnline(false));

  await startSearch();

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  expect(backend.endpoints.joinMatchQueue).not.toHaveBeenCalled();
});

it('ends the search when the connection is lost', async () => {
  await startSearch();

  await act(async () => environment.setOnline(false));

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

import { AppError } from '@poppet/core';
import { createTestSession } from '../testing/createTestSession';
import { mockEndpoints } from '../testing/fakeBackend';
import { flushPromises } from '../testing/flushPromises';
import { holdNextCall } from '../testing/holdNextCall';
import { joinMatchQueue, leaveMatchQueue } from './matchQueueThunks';

mockEndpoints({ joinMatchQueue: null, leaveMatchQueue: null });

it('leaves only after a pending join has settled', async () => {
  const { store, backend } = await createTestSession();
  const pendingJoin = holdNextCall(backend.endpoints.joinMatchQueue);

  store.dispatch(joinMatchQueue('request-1'));
  store.dispatch(leaveMatchQueue());
  await flushPromises();
  const earlyLeaveCount = backend.endpoints.leaveMatchQueue.mock.calls.length;
  await pendingJoin.release();

  expect(earlyLeaveCount).toBe(0);
  expect(backend.endpoints.leaveMatchQueue).toHaveBeenCalledTimes(1);
});

it('joins after a failed leave', async () => {
  const { dispatch, backend } = await createTestSession();
  backend.endpoints.leaveMatchQueue.mockRejectedValue(new AppError('timeout', 'no response'));
  await dispatch(leaveMatchQueue());

  await dispatch(joinMatchQueue('request-2'));

  expect(backend.endpoints.joinMatchQueue).toHaveBeenCalledWith({ requestId: 'request-2' });
});

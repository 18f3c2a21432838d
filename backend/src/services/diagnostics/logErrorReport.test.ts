import { context } from '../../testing/testContext';
import { logErrorReport } from './logErrorReport';

const REPORT = {
  operation: 'render',
  errorName: 'TypeError',
  errorCode: 'unknown',
  stackFrames: [],
};

it('logs a report without its user', async () => {
  await logErrorReport(context, 'ann', REPORT);

  expect(context.logError.mock.calls).toEqual([['app operation render failed', REPORT]]);
});

it.each(['ann', null])('refuses the 101st report of a day from %s', async userId => {
  await logErrorReport(context, userId, REPORT);
  const [quota] = (await context.database.rateLimits.get()).docs;
  await quota.ref.update({ usedCount: 100 });

  await expect(logErrorReport(context, userId, REPORT)).rejects.toMatchObject({
    code: 'too_many_attempts',
  });
});

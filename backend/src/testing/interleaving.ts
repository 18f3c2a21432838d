import { WriteBatch } from 'firebase-admin/firestore';

/** Runs `concurrentOperation` to completion between the reads and the commit of the next batch. */
export function runBeforeNextCommit(concurrentOperation) {
  const { commit } = WriteBatch.prototype;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
    await concurrentOperation();
    return commit.call(this);
  });
}

import type { Action } from '@reduxjs/toolkit';
import type { EffectApi, RootState, StartListening } from '../store';
import { getRetryDelayMs } from './failures';

const MAX_RETRY_DELAY_MS = 30_000;

export type TaskOutcome = 'done' | 'retry';

interface TaskRunner<Task> {
  /** Returns undefined if no task can run now. */
  selectTask(state: RootState): Task | undefined;
  /** Must remove `task` from the state before it resolves to `done`. */
  runTask(task: Task, api: EffectApi): Promise<TaskOutcome>;
  /** Matches the user's input that does not wait for the delay of a retry. */
  isNewInput?(action: Action): boolean;
}

/**
 * Runs the tasks that `selectTask` finds in the state, one at a time, with exponential backoff. The
 * backoff ends when no task can run, so a device that comes back online retries at once.
 */
export function addTaskRunner<Task>(
  startListening: StartListening,
  { selectTask, runTask, isNewInput = () => false }: TaskRunner<Task>,
): void {
  const endsDelay = (action: Action, state: RootState) =>
    isNewInput(action) || selectTask(state) === undefined;

  // `api.unsubscribe` would not prevent a second run: if an earlier listener dispatches an action,
  // the middleware still calls this listener for the outer one.
  let isRunning = false;

  startListening({
    predicate: (_action, state) => !isRunning && selectTask(state) !== undefined,
    effect: async (_action, api) => {
      isRunning = true;
      let failureCount = 0;
      let task = selectTask(api.getState());
      while (task !== undefined) {
        failureCount = (await runTask(task, api)) === 'retry' ? failureCount + 1 : 0;
        if (failureCount > 0 && selectTask(api.getState()) !== undefined) {
          await api.condition(endsDelay, getRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS));
        }
        task = selectTask(api.getState());
      }
      isRunning = false;
    },
  });
}

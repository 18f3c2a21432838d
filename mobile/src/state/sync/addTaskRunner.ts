import type { EffectApi, RootState, StartListening } from '../store';

interface TaskRunner<Task> {
  /** Returns undefined if no task can run now. */
  selectTask(state: RootState): Task | undefined;
  /** Must either remove `task` from the state, or wait before it resolves to have it retried. */
  runTask(task: Task, api: EffectApi): Promise<void>;
}

/** Runs the tasks that `selectTask` finds in the state, one at a time. */
export function addTaskRunner<Task>(
  startListening: StartListening,
  { selectTask, runTask }: TaskRunner<Task>,
): void {
  startListening({
    predicate: (_action, state) => selectTask(state) !== undefined,
    effect: async (_action, api) => {
      api.unsubscribe();
      let task = selectTask(api.getState());
      while (task !== undefined) {
        await runTask(task, api);
        task = selectTask(api.getState());
      }
      api.subscribe();
    },
  });
}

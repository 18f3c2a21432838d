import type { RootState } from '../store';

/** Returns a listener predicate that matches when `selectFlag` changes from false to true. */
export function matchChangeToTrue(selectFlag: (state: RootState) => boolean) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    selectFlag(state) && !selectFlag(previousState);
}

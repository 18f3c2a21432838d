import { createSelectorCreator, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Like `createSelector`, but returns the previous list if the new one has the same elements. */
export const createListSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

import {
  createAction,
  createEntityAdapter,
  type EntityState,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { CollectionUpdate, WithId } from '../../api/firebaseClient';
import { shareStructure } from './shareStructure';

interface CollectionState<Document> extends EntityState<WithId<Document>, string> {
  isLoaded: boolean;
}

/** Creates the slice that mirrors the result of one Firestore query. */
export function createCollectionSlice<Name extends string, Document>(name: Name) {
  type State = CollectionState<Document>;
  const adapter = createEntityAdapter<WithId<Document>, string>({ selectId: ({ id }) => id });
  const initialState: State = adapter.getInitialState({ isLoaded: false });
  const updateReceived = createAction(
    `${name}/updateReceived`,
    (update: CollectionUpdate<Document>) => ({ payload: update }),
  );

  function reducer(state = initialState, action: UnknownAction): State {
    if (!updateReceived.match(action)) return state;

    const { kind, removedIds } = action.payload;
    const documents = action.payload.documents.map(document =>
      shareStructure(state.entities[document.id], document),
    );
    return kind === 'initial'
      ? adapter.setAll({ ...state, isLoaded: true }, documents)
      : adapter.setMany(adapter.removeMany(state, removedIds), documents);
  }

  return {
    reducerPath: name,
    reducer,
    updateReceived,
    ...adapter.getSelectors((rootState: Record<Name, State>) => rootState[name]),
  };
}

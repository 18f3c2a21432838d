import type { SyncedDocument } from '@poppet/core';
import {
  createAction,
  createEntityAdapter,
  type EntityState,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { CollectionUpdate, WithId } from '../../api/firebaseClient';

export interface CollectionState<Document> extends EntityState<WithId<Document>, string> {
  isLoaded: boolean;
  /** The state has every change up to this `updatedAt`. Null if the whole collection must be read. */
  syncedUntil: number | null;
  /** The same for the records of deleted documents. */
  removalsSyncedUntil: number | null;
}

function getUpdateTime({ updatedAt = 0 }: WithId<SyncedDocument>): number {
  return updatedAt;
}

function advanceSyncTime(syncedUntil: number | null, documents: WithId<SyncedDocument>[]): number {
  return documents.reduce((time, each) => Math.max(time, getUpdateTime(each)), syncedUntil ?? 0);
}

/** Creates the slice that mirrors the result of one Firestore query. */
export function createCollectionSlice<Name extends string, Document>(name: Name) {
  type State = CollectionState<Document>;
  const adapter = createEntityAdapter<WithId<Document>, string>({ selectId: ({ id }) => id });
  const initialState: State = adapter.getInitialState({
    isLoaded: false,
    syncedUntil: null,
    removalsSyncedUntil: null,
  });
  const updateReceived = createAction(
    `${name}/updateReceived`,
    (update: CollectionUpdate<Document>) => ({ payload: update }),
  );
  const removalsReceived = createAction<CollectionUpdate<SyncedDocument>>(
    `${name}/removalsReceived`,
  );

  function applyUpdate(state: State, update: CollectionUpdate<Document>): State {
    const documents = update.documents.map(document =>
      copyWithStructuralSharing(state.entities[document.id], document),
    );
    if (update.kind === 'initial' && !update.isPartial) {
      const syncedUntil = advanceSyncTime(null, documents);
      return adapter.setAll({ ...state, isLoaded: true, syncedUntil }, documents);
    }
    const syncedUntil = advanceSyncTime(state.syncedUntil, documents);
    return adapter.setMany(
      adapter.removeMany({ ...state, syncedUntil }, update.removedIds),
      documents,
    );
  }

  function applyRemovals(state: State, removals: WithId<SyncedDocument>[]): State {
    // A document that is newer than its removal was created again.
    const removedIds = removals
      .filter(removal => {
        const document = state.entities[removal.id];
        return document && getUpdateTime(document) < getUpdateTime(removal);
      })
      .map(({ id }) => id);
    const removalsSyncedUntil = advanceSyncTime(state.removalsSyncedUntil, removals);
    return adapter.removeMany({ ...state, removalsSyncedUntil }, removedIds);
  }

  function reducer(state = initialState, action: UnknownAction): State {
    if (updateReceived.match(action)) return applyUpdate(state, action.payload);
    if (removalsReceived.match(action)) return applyRemovals(state, action.payload.documents);
    return state;
  }

  return {
    reducerPath: name,
    reducer,
    updateReceived,
    removalsReceived,
    ...adapter.getSelectors((rootState: Record<Name, State>) => rootState[name]),
  };
}

import type { Avatar } from '@poppet/core';
import { useEffect, useReducer, type Dispatch } from 'react';
import type { StackRoutes } from '../../navigation/routes';
import {
  createEditorState,
  reduceEditorState,
  type EditorAction,
  type EditorState,
} from './editorState';

export interface Editor extends EditorState {
  dispatch: Dispatch<EditorAction>;
}

/** The Store puts an item on the unsaved avatar by replacing `routeParams`. */
export function useAvatarEditor(
  getInitialAvatar: () => Avatar,
  routeParams: StackRoutes['Closet'],
): Editor {
  const [state, dispatch] = useReducer(reduceEditorState, undefined, () =>
    createEditorState(getInitialAvatar()),
  );

  useEffect(() => {
    if (routeParams) dispatch({ type: 'storeItemSelected', itemId: routeParams.tryOnItemId });
  }, [routeParams]);

  return { ...state, dispatch };
}

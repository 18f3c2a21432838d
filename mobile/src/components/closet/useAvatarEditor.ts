import type { Avatar } from '@poppet/core';
import { useReducer, useState, type Dispatch } from 'react';
import type { StackRoutes } from '../../routing/routes';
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
export function useAvatarEditor(initialAvatar: Avatar, routeParams: StackRoutes['Closet']): Editor {
  const [state, dispatch] = useReducer(reduceEditorState, initialAvatar, createEditorState);

  // An effect would apply the item after the render in which a saved Closet regains focus and closes.
  const [appliedParams, setAppliedParams] = useState<StackRoutes['Closet']>();
  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    dispatch({ type: 'storeItemSelected', itemId: routeParams.tryOnItemId });
  }

  return { ...state, dispatch };
}

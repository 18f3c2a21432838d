import type { ReactionName } from '@poppet/animation/content/idle/reactions';
import {
  wearItem,
  findItemOfKind,
  type Avatar,
  type AvatarColors,
  type AvatarSlot,
  type ColorSlot,
} from '@poppet/core';
import { applyColor, isSameAvatar } from './avatarEdits';

export interface EditorState {
  avatar: Avatar;
  /** The earlier avatars, oldest first. */
  undoStack: Avatar[];
  slot: AvatarSlot;
  /** The preview's response to the change that produced `avatar`. */
  reaction: ReactionName;
  /** Describes `avatar`, so a change during a save resets it to `unsaved`. */
  saveStatus: 'unsaved' | 'saving' | 'saved';
}

export type EditorAction =
  | { type: 'slotSelected'; slot: AvatarSlot }
  | { type: 'itemSelected'; slot: AvatarSlot; itemId: string | null }
  | { type: 'storeItemSelected'; itemId: string }
  | { type: 'colorSelected'; slot: ColorSlot; colorId: AvatarColors[ColorSlot] }
  | { type: 'shuffled'; avatar: Avatar }
  | { type: 'undone' }
  | { type: 'saveStarted' }
  | { type: 'saveSucceeded' }
  | { type: 'saveFailed' };

export function createEditorState(avatar: Avatar): EditorState {
  return { avatar, undoStack: [], slot: 'skin', reaction: 'wave', saveStatus: 'unsaved' };
}

function pushAvatar(state: EditorState, avatar: Avatar, reaction: ReactionName): EditorState {
  if (isSameAvatar(avatar, state.avatar)) return state;
  const undoStack = [...state.undoStack, state.avatar];
  return { ...state, avatar, reaction, undoStack, saveStatus: 'unsaved' };
}

function selectItem(state: EditorState, slot: AvatarSlot, itemId: string | null): EditorState {
  const reaction = slot === 'top' || slot === 'bottom' ? 'twirl' : 'admire';
  return pushAvatar(state, wearItem(state.avatar, slot, itemId), reaction);
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'slotSelected':
      return { ...state, slot: action.slot };
    case 'itemSelected':
      return selectItem(state, action.slot, action.itemId);
    case 'storeItemSelected': {
      const item = findItemOfKind('closet', action.itemId);
      return item ? { ...selectItem(state, item.slot, item.id), slot: item.slot } : state;
    }
    case 'colorSelected':
      return pushAvatar(state, applyColor(state.avatar, action.slot, action.colorId), 'admire');
    case 'shuffled':
      return pushAvatar(state, action.avatar, 'cheer');
    case 'undone': {
      const avatar = state.undoStack.at(-1);
      if (!avatar) return state;
      const undoStack = state.undoStack.slice(0, -1);
      return { ...state, avatar, reaction: 'shrug', undoStack, saveStatus: 'unsaved' };
    }
    case 'saveStarted':
      return { ...state, saveStatus: 'saving' };
    case 'saveSucceeded':
      return state.saveStatus === 'saving' ? { ...state, saveStatus: 'saved' } : state;
    case 'saveFailed':
      return { ...state, saveStatus: 'unsaved' };
  }
}

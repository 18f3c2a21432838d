import type { ReactionName } from '@poppet/animation/content/idle/reactions';
import {
  wearItem,
  changeAvatar,
  findItemOfKind,
  type Avatar,
  type AvatarColors,
  type AvatarSlot,
  type ColorSlot,
} from '@poppet/core';
import { isSameAvatar, toggleFaceDetail } from './avatarEdits';
import type { PanelId } from './closetTabs';

const TWIRL_SLOTS: AvatarSlot[] = ['bodyShape', 'top', 'bottom', 'shoes'];

export interface EditorState {
  avatar: Avatar;
  /** The earlier avatars, oldest first. */
  undoStack: Avatar[];
  panelId: PanelId;
  /** The preview's response to the change that produced `avatar`. */
  reaction: ReactionName;
  /** Describes `avatar`, so a change during a save resets it to `unsaved`. */
  saveStatus: 'unsaved' | 'saving' | 'saved';
}

export type EditorAction =
  | { type: 'panelSelected'; panelId: PanelId }
  | { type: 'itemSelected'; slot: AvatarSlot; itemId: string | null }
  | { type: 'storeItemSelected'; itemId: string }
  | { type: 'colorSelected'; slot: ColorSlot; colorId: AvatarColors[ColorSlot] }
  | { type: 'replaced'; avatar: Avatar }
  | { type: 'starterSelected'; avatar: Avatar }
  | { type: 'undone' }
  | { type: 'saveStarted' }
  | { type: 'saveSucceeded' }
  | { type: 'saveFailed' };

export function createEditorState(avatar: Avatar): EditorState {
  return { avatar, undoStack: [], panelId: 'faceShape', reaction: 'wave', saveStatus: 'unsaved' };
}

function pushAvatar(state: EditorState, avatar: Avatar, reaction: ReactionName): EditorState {
  if (isSameAvatar(avatar, state.avatar)) return state;
  const undoStack = [...state.undoStack, state.avatar];
  return { ...state, avatar, reaction, undoStack, saveStatus: 'unsaved' };
}

function selectItem(state: EditorState, slot: AvatarSlot, itemId: string | null): EditorState {
  const reaction = TWIRL_SLOTS.includes(slot) ? 'twirl' : 'admire';
  const avatar =
    slot === 'faceDetails' && itemId
      ? toggleFaceDetail(state.avatar, itemId)
      : wearItem(state.avatar, slot, itemId);
  return pushAvatar(state, avatar, reaction);
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'panelSelected':
      return { ...state, panelId: action.panelId };
    case 'itemSelected':
      return selectItem(state, action.slot, action.itemId);
    case 'storeItemSelected': {
      const item = findItemOfKind('closet', action.itemId);
      return item ? { ...selectItem(state, item.slot, item.id), panelId: item.slot } : state;
    }
    case 'colorSelected':
      return pushAvatar(
        state,
        changeAvatar(state.avatar, { colors: { [action.slot]: action.colorId } }),
        'admire',
      );
    case 'starterSelected': {
      // Undo returns to the edits of an earlier starter.
      const undoStack = state.undoStack.length > 0 ? [...state.undoStack, state.avatar] : [];
      return { ...createEditorState(action.avatar), panelId: 'skin', undoStack };
    }
    case 'replaced':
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

import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import type { NotificationMessage } from '@poppet/core';
import { useSyncExternalStore } from 'react';
import { createEmitter } from '../fakes/emitter';

export type PermissionName = 'notifications' | 'contacts' | 'photos' | 'camera' | 'microphone';

export type SharedContent = { type: 'image'; uri: string } | { type: 'text'; text: string };

export type DialogRequest =
  | { type: 'permission'; permissionName: PermissionName; onClose: (isAllowed: boolean) => void }
  | { type: 'photoPicker'; title: string; isMultiple: boolean; onClose: (files: File[]) => void }
  | { type: 'share'; content: SharedContent; onClose: () => void }
  | { type: 'settings'; onClose: () => void };

export interface PhoneNotification {
  tag: string;
  message: NotificationMessage;
  onOpen: () => void;
}

/** The state of the simulated operating system: services write it and `SystemLayer` renders it. */
interface PhoneState {
  isLocked: boolean;
  dialogQueue: DialogRequest[];
  /** Newest first. The lock screen lists them. */
  notifications: PhoneNotification[];
  /** The notification that also shows as a banner. */
  bannerTag: string | null;
  lastHaptic: { type: HapticType; playedAt: number } | null;
  audioActivity: 'Recording' | 'Playing a voice message' | null;
  lastEffect: { asset: number | string; playedAt: number } | null;
  isInCall: boolean;
}

const stateChanges = createEmitter<PhoneState>();
let phoneState: PhoneState = {
  isLocked: false,
  dialogQueue: [],
  notifications: [],
  bannerTag: null,
  lastHaptic: null,
  audioActivity: null,
  lastEffect: null,
  isInCall: false,
};

export function getPhoneState(): PhoneState {
  return phoneState;
}

export function updatePhoneState(changes: Partial<PhoneState>): void {
  phoneState = { ...phoneState, ...changes };
  stateChanges.emit(phoneState);
}

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(stateChanges.subscribe, getPhoneState);
}

/** Queues a dialog, and resolves with the value that it passes to `onClose`. */
export function showDialog<Result = void>(
  createRequest: (onClose: (result: Result) => void) => DialogRequest,
): Promise<Result> {
  return new Promise(resolve => {
    const request = createRequest(result => {
      updatePhoneState({ dialogQueue: phoneState.dialogQueue.filter(item => item !== request) });
      resolve(result);
    });
    updatePhoneState({ dialogQueue: [...phoneState.dialogQueue, request] });
  });
}

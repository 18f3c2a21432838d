import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import type {
  MediaMimeType,
  NotificationMessage,
  NotificationTarget,
  PhotoMimeType,
  Push,
  PushDevice,
} from '@poppet/core';

export type Unsubscribe = () => void;

/** `requestable` means that the system prompt can still be shown. */
export type PermissionStatus = 'requestable' | 'granted' | 'limited' | 'denied';

interface PermissionOwner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface PushService {
  /** Requests the device token, which `onToken` delivers. */
  register(): Promise<void>;
  /** Stops the pushes that the system displays by itself, until `register`. Works offline. */
  unregister(): Promise<void>;
  onToken(listener: (device: PushDevice) => void): Unsubscribe;
  /** Receives each push that the app must apply. Call it at the entry: a push can start the app. */
  setPushHandler(handler: (push: Push) => Promise<void>): void;
  /** Reports each tap on a remote notification once, including the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface NotificationPresenter extends PermissionOwner {
  /** Replaces the displayed notification of the same target, if there is one, and alerts the user. */
  showBanner(message: NotificationMessage): Promise<void>;
  /** Changes the displayed notification of the same target without an alert, or does nothing. */
  replaceNotification(message: NotificationMessage): Promise<void>;
  dismissNotifications(targets: NotificationTarget[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Also clears the badge. */
  dismissAll(): Promise<void>;
}

export interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface MediaStore {
  /** Rejects with an `AppError`. */
  upload(localUri: string, mime: MediaMimeType, options?: UploadOptions): Promise<{ url: string }>;
  remove(url: string): Promise<void>;
  /** The app loads the URL of an event's photo or recording only if this returns true. */
  isOwnUrl(url: string): boolean;
}

export interface LocalPhoto {
  uri: string;
  mime: PhotoMimeType;
  width: number;
  height: number;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhotos {
  /** Upright, within the size limits and without metadata. */
  photos: LocalPhoto[];
  /** The selected files that are left out: those that cannot be decoded, and those over the limit. */
  unreadableCount: number;
  excessCount: number;
}

type PhotoPickResult =
  ({ status: 'picked' } & PickedPhotos) | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Returns from 1 to `maxCount` photos if any is picked. Rejects with an `AppError`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}

export interface PhotoLibrary {
  /** `imageUri` is a local photo or a `MediaStore` URL. Rejects with an `AppError`. */
  savePhoto(imageUri: string): Promise<'saved' | 'denied'>;
}

export interface Recorder {
  /** `isRecording` turns false when the system interrupts the recording, as for a call. */
  getStatus(): { isRecording: boolean; durationMs: number; decibels: number };
  /** Turns the microphone off, and returns the URI of an AAC file. */
  stop(): Promise<string>;
  /** Deletes the file. Call it after `stop`. */
  deleteFile(): Promise<void>;
}

export interface PlaybackOptions {
  /** A local file, because iOS streams only from a server that answers Range requests. */
  uri: string;
  startMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** The file ended, or the system interrupted it. Playback never resumes by itself. */
  onStop: (positionMs: number) => void;
  onError: (error: unknown) => void;
}

/**
 * The permission is the microphone's. Recording and voice playback pause other apps' audio and
 * ignore the silent switch.
 */
export interface AudioService extends PermissionOwner {
  /** Needs the permission. Rejects with an `AppError`. */
  startRecording(): Promise<Recorder>;
  /** Returns a function that stops playback, after which no callback is called. */
  playVoice(options: PlaybackOptions): () => void;
  /**
   * Plays a bundled sound of at most 3 s. It obeys the silent switch, mixes with other apps' audio,
   * and is skipped while a voice message records or plays.
   */
  playEffect(asset: number | string): Promise<void>;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** As the address book stores them, without normalization. */
  emails: string[];
  /** A mobile number if the contact has one, or else their first number. */
  phoneNumber?: string;
}

export interface ContactsService extends PermissionOwner {
  getContacts(): Promise<DeviceContact[]>;
}

/** Each method also resolves when the user dismisses the system's sheet. */
export interface ShareService {
  /** `imageUri` is a view capture, a local photo or GIF, or a `MediaStore` URL. */
  shareImage(imageUri: string): Promise<void>;
  shareLink(link: { message: string; url: string }): Promise<void>;
  /** Opens the phone's composer, in which the user sends the message. */
  composeTextMessage(phoneNumber: string, message: string): Promise<void>;
}

export interface LinkService {
  /** Reports each `poppet://` link that opens the app, including the one that launched it. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

/** Files are addressed by name, because iOS moves the app's directories on each update. */
export interface FileStore {
  /** Copies `sourceUri` to storage that the operating system does not purge. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  /** Also resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** Downloaded files, which the operating system can purge. */
export interface DownloadCache {
  /** Returns a local URI, and downloads `url` only if `fileName` is missing. Rejects with an `AppError`. */
  loadFile(url: string, fileName: string): Promise<string>;
  /** Also resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  clear(): Promise<void>;
}

export interface HapticsService {
  playHaptic(type: HapticType): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

/** Small values that belong to the installation, such as who is signed in. */
interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceServices {
  deviceStorage: DeviceStorage;
  pushService: PushService;
  notificationPresenter: NotificationPresenter;
  photoPicker: PhotoPicker;
  photoLibrary: PhotoLibrary;
  audioService: AudioService;
  contactsService: ContactsService;
  shareService: ShareService;
  linkService: LinkService;
  fileStore: FileStore;
  downloadCache: DownloadCache;
  hapticsService: HapticsService;
  systemSettings: SystemSettings;
}

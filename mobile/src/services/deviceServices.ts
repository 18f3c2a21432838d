import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import type {
  NotificationMessage,
  NotificationTarget,
  PhotoMimeType,
  PushPlatform,
} from '@poppet/core';

export type Unsubscribe = () => void;

/** `requestable` means that the system prompt can still be shown. */
export type PermissionStatus = 'requestable' | 'granted' | 'limited' | 'denied';

interface PermissionOwner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface PushToken {
  token: string;
  platform: PushPlatform;
}

export interface PushService {
  /** Requests the device token, which `onToken` delivers. */
  register(): Promise<void>;
  onToken(listener: (pushToken: PushToken) => void): Unsubscribe;
  /** Reports each tap on a remote notification once, including the tap that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface NotificationPresenter extends PermissionOwner {
  showBanner(message: NotificationMessage): Promise<void>;
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface MediaStore {
  /** Rejects with an `AppError`. */
  upload(localUri: string, mime: PhotoMimeType, options?: UploadOptions): Promise<{ url: string }>;
  remove(url: string): Promise<void>;
  /** The app loads a `photoUrl` only if this returns true. */
  isOwnUrl(url: string): boolean;
}

export interface LocalPhoto {
  uri: string;
  mime: PhotoMimeType;
  width: number;
  height: number;
}

export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  { status: 'picked'; photo: LocalPhoto } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** The photo is upright, within the size limits and without metadata. Rejects with an `AppError`. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export interface DeviceContact {
  id: string;
  name: string;
  /** As the address book stores them, without normalization. */
  emails: string[];
}

export interface ContactsService extends PermissionOwner {
  getContacts(): Promise<DeviceContact[]>;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface ShareService {
  /** `imageUri` is a view capture, a local photo or a `MediaStore` URL. */
  shareImage(imageUri: string): Promise<void>;
  shareLink(link: { message: string; url: string }): Promise<void>;
}

/** Files are addressed by name, because iOS moves the app's directories on each update. */
export interface FileStore {
  /** Copies `sourceUri` to storage that the operating system does not purge. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  /** Also resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface HapticsService {
  playHaptic(type: HapticType): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface DeviceServices {
  pushService: PushService;
  notificationPresenter: NotificationPresenter;
  photoPicker: PhotoPicker;
  contactsService: ContactsService;
  shareService: ShareService;
  fileStore: FileStore;
  hapticsService: HapticsService;
  systemSettings: SystemSettings;
}

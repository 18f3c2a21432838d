import type { FirebaseClient } from '../api/firebaseClient';
import type { DeviceServices, MediaStore } from './deviceServices';

export interface AppLinks {
  downloadUrl: string;
  supportEmail: string;
}

/** Everything that an entry point hands to `App`. */
export interface AppServices extends DeviceServices {
  firebaseClient: FirebaseClient;
  mediaStore: MediaStore;
  links: AppLinks;
}

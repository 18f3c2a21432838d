import type { FirebaseClient } from '../api/firebaseClient';
import type { DeviceServices, MediaStore } from './deviceServices';
import type { ErrorReporter } from './errorReporter';

export interface AppLinks {
  supportEmail: string;
}

/** Everything that an entry point hands to `App`. */
export interface AppServices extends DeviceServices {
  firebaseClient: FirebaseClient;
  errorReporter: ErrorReporter;
  mediaStore: MediaStore;
  links: AppLinks;
}

import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The React Native build exports this function, but the package publishes its browser typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

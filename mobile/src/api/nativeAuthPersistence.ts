import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Only the React Native build of `firebase/auth` has this persistence. */
export const nativeAuthPersistence = getReactNativePersistence(AsyncStorage);

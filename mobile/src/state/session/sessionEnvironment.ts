import type { Unsubscribe } from '../../services/deviceServices';

/** The methods of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(valuesByKey: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** What the state layer needs from React Native. It is passed in, so the layer also runs in Node. */
export interface SessionEnvironment {
  storage: KeyValueStorage;
  /** Reports the current value, then each change. */
  observeConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports the current value, then each change. */
  observeForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

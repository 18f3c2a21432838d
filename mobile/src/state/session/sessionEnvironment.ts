import type { Unsubscribe } from '../../services/deviceServices';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What the state layer needs from React Native. It is passed in, so the layer also runs in Node. */
export interface SessionEnvironment {
  storage: KeyValueStorage;
  /** Reports the current value, then each change. */
  observeConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Reports the current value, then each change. */
  observeForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

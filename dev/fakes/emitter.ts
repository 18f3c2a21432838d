import type { Unsubscribe } from '@poppet/mobile/src/services/deviceServices';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value: Value): void {
      listeners.forEach(listener => listener(value));
    },
  };
}

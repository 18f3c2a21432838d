/** A value that reports itself to each new listener, and then each change. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    observe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    set(newValue) {
      value = newValue;
      for (const listener of [...listeners]) listener(value);
    },
  };
}

export function createFakeEnvironment({ isOnline = true, storedValues = {} } = {}) {
  const values = new Map(Object.entries(storedValues));
  const connectivity = createObservableValue(isOnline);
  const foreground = createObservableValue(true);

  return {
    storage: {
      getAllKeys: jest.fn(async () => [...values.keys()]),
      getMany: jest.fn(async keys => Object.fromEntries(keys.map(key => [key, values.get(key)]))),
      setMany: jest.fn(async entries =>
        Object.entries(entries).forEach(entry => values.set(...entry)),
      ),
      removeMany: jest.fn(async keys => keys.forEach(key => values.delete(key))),
    },
    observeConnectivity: connectivity.observe,
    observeForeground: foreground.observe,
    setOnline: connectivity.set,
    setForeground: foreground.set,
    getStoredValues: () => Object.fromEntries(values),
  };
}

import { flushPromises } from './flushPromises';

/** Suspends the next call of a Jest mock. `release` lets its default implementation run. */
export function holdNextCall(mock) {
  const implementation = mock.getMockImplementation();
  let resolveGate, rejectGate;
  const gate = new Promise((resolve, reject) => {
    resolveGate = resolve;
    rejectGate = reject;
  });
  mock.mockImplementationOnce((...parameters) => gate.then(() => implementation(...parameters)));

  return {
    release() {
      resolveGate();
      return flushPromises();
    },
    reject(error) {
      rejectGate(error);
      return flushPromises();
    },
  };
}

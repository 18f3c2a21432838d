import { getCachedValue } from '@poppet/core';
import { runInNewContext } from 'node:vm';

const copiedWorklets = new WeakMap();

function rebuildWorklet(worklet, path) {
  const context = { __closure: copyToUiRuntime(worklet.__closure, path) };
  // A recursive worklet finds itself in `_recur`.
  context._recur = runInNewContext(`(${worklet.__initData.code})`).bind(context);
  return context._recur;
}

function isPlainData(value) {
  return Array.isArray(value) || Object.getPrototypeOf(Object.getPrototypeOf(value)) === null;
}

/**
 * Copies `value` as the phone copies it to the UI thread. A worklet is rebuilt from the code and
 * the closure that the Babel plugin extracted, in a context without this runtime's variables.
 * Throws for a function that is not a worklet.
 */
export function copyToUiRuntime(value, path) {
  if (typeof value === 'function') {
    if (!value.__workletHash) throw new Error(`${path} is not a worklet`);
    return getCachedValue(copiedWorklets, value, () => rebuildWorklet(value, path));
  }
  if (value === undefined) {
    throw new Error(`${path} is captured before its definition`);
  }
  if (typeof value !== 'object' || value === null || value._isReanimatedSharedValue) return value;
  if (!isPlainData(value)) throw new Error(`${path} is not plain data`);

  const entries = Object.entries(value).map(([key, child]) => [
    key,
    copyToUiRuntime(child, `${path}.${key}`),
  ]);
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

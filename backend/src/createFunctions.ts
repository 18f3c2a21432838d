import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { createContext } from './createContext';
import { createBackgroundFunctions } from './handlers/backgroundFunctions';
import { createCallables } from './handlers/createCallables';
import { createMediaFunctions } from './handlers/mediaFunctions';
import { createWebFunction } from './handlers/webFunction';
import type { Environment, ServiceContext } from './services/context';

/**
 * Returns every function by its deployed name. `createEnvironment` runs when an instance starts,
 * because deployment also loads this module, at a time when secrets have no value.
 */
export function createFunctions(createEnvironment: () => Environment) {
  let context: ServiceContext;
  onInit(() => {
    context = createContext(initializeApp(), createEnvironment());
  });
  const getContext = () => context;

  return {
    ...createCallables(getContext),
    ...createMediaFunctions(getContext),
    ...createWebFunction(getContext),
    ...createBackgroundFunctions(getContext),
  };
}

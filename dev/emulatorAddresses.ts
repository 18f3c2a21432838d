import { FUNCTIONS_REGION } from '@poppet/core';

export const PROJECT_ID = 'demo-poppet';

/** The ports in firebase.dev.json. */
export const DEFAULT_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function getFunctionsUrl(host: string, port: number): string {
  return `http://${host}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** The dev entry point serves every callable from one function. */
export function getCallablesUrl(host: string, port: number): string {
  return `${getFunctionsUrl(host, port)}/dispatchCallable`;
}

import { onRequest, type HttpsFunction } from 'firebase-functions/https';

const HTTP_NOT_FOUND = 404;

function isCallable(value: object): value is HttpsFunction {
  return (value as HttpsFunction).__endpoint.callableTrigger !== undefined;
}

/**
 * Serves each callable among `functions` at `/{name}`. The emulator starts separate processes for
 * each function, so one function for all callables saves memory and cold starts.
 */
export function createCallableDispatcher(functions: Record<string, object>) {
  const callablesByPath = new Map<string, HttpsFunction>();
  for (const [name, value] of Object.entries(functions)) {
    if (isCallable(value)) callablesByPath.set(`/${name}`, value);
  }

  return onRequest(async (request, response) => {
    const callable = callablesByPath.get(request.path);
    if (callable) await callable(request, response);
    else response.sendStatus(HTTP_NOT_FOUND);
  });
}

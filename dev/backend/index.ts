import { createFunctions } from '@poppet/backend/src/createFunctions';
import { onRequest } from 'firebase-functions/https';
import { createCallableDispatcher } from './createCallableDispatcher';
import { devEnvironment } from './devEnvironment';
import { suppressDebugLog } from './suppressDebugLog';

suppressDebugLog();
const functions = createFunctions(() => devEnvironment);

export = {
  ...functions,
  dispatchCallable: createCallableDispatcher(functions),

  /** `GET /devPushes?token=T` responds with every push that was sent to the token. */
  devPushes: onRequest({ cors: true }, (request, response) => {
    const pushes = devEnvironment.pushSender.getPushes(String(request.query.token));
    response.set('Cache-Control', 'no-store').json({ pushes });
  }),
};

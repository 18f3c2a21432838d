import { createFunctions } from '@poppet/backend/src/createFunctions';
import { onRequest } from 'firebase-functions/https';
import { devEnvironment } from './devEnvironment';

export = {
  ...createFunctions(() => devEnvironment),

  /** `GET /devPushes?token=T` responds with every push that was sent to the token. */
  devPushes: onRequest({ cors: true }, (request, response) => {
    const pushes = devEnvironment.pushSender.getPushes(String(request.query.token));
    response.set('Cache-Control', 'no-store').json({ pushes });
  }),
};

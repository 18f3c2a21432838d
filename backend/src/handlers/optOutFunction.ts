import { onRequest } from 'firebase-functions/https';
import type { ServiceContext } from '../services/context';
import { findEmailRecordByToken, OPT_OUT_FUNCTION_NAME } from '../services/invites/optOut';
import { renderOptOutPage } from '../services/invites/optOutPage';

const HTTP_NOT_FOUND = 404;

/** Only POST opts out, because mail scanners open every link in an e-mail. */
export function createOptOutFunction(getContext: () => ServiceContext) {
  return {
    [OPT_OUT_FUNCTION_NAME]: onRequest(async (request, response) => {
      const { database, supportEmail } = getContext();
      const record = await findEmailRecordByToken(database, request.path.split('/').at(-1) ?? '');
      response.set('Cache-Control', 'no-store');
      if (!record) {
        response.status(HTTP_NOT_FOUND).send(renderOptOutPage('unknownLink', supportEmail));
        return;
      }

      if (request.method === 'POST') await record.ref.update({ isOptedOut: true });
      const isOptedOut = request.method === 'POST' || record.data().isOptedOut;
      response.send(renderOptOutPage(isOptedOut ? 'confirmation' : 'question', supportEmail));
    }),
  };
}

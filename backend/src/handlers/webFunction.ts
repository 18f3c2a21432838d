import { getErrorCode } from '@poppet/core';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { renderErrorPage, routeWebRequest, type WebResponse } from '../pages/routeWebRequest';
import type { ServiceContext } from '../services/context';
import { WEB_FUNCTION_NAME } from '../services/webUrls';
import { FULL_CPU_OPTIONS } from './functionOptions';
import { getIpAddress } from './ipAddress';

/**
 * The first request for a picture renders it. No response depends on a cookie, so any origin is
 * safe.
 */
const FUNCTION_OPTIONS: HttpsOptions = {
  ...FULL_CPU_OPTIONS,
  memory: '1GiB',
  concurrency: 8,
  cors: true,
};

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; img-src *; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  // The address of a page can hold an invite code.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export function createWebFunction(getContext: () => ServiceContext): Record<string, HttpsFunction> {
  return {
    [WEB_FUNCTION_NAME]: onRequest(FUNCTION_OPTIONS, async (request, response) => {
      const context = getContext();
      const { method, path } = request;
      const { status, mimeType, cacheControl, body } = await routeWebRequest(context, {
        method,
        path,
        ipAddress: getIpAddress(request),
      }).catch((error: unknown): WebResponse => {
        if (getErrorCode(error) === 'unknown') context.logError('a web request failed', error);
        return renderErrorPage(context, getErrorCode(error));
      });
      response
        .status(status)
        .set({ ...SECURITY_HEADERS, 'Cache-Control': cacheControl })
        .type(mimeType)
        .send(body);
    }),
  };
}

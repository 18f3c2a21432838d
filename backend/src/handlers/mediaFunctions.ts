import { AppError, MEDIA_FUNCTION_NAMES } from '@poppet/core';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import type { ServiceContext } from '../services/context';
import { deleteMediaFile, findMediaFile } from '../services/media/mediaFiles';
import { findMediaId } from '../services/media/mediaIds';
import { uploadMedia } from '../services/media/uploadMedia';
import { FULL_CPU_OPTIONS } from './functionOptions';
import { convertToHttpsError } from './httpsErrors';

type Response = Parameters<HttpsFunction>[1];
type MethodHandler = (
  context: ServiceContext,
  request: Request,
  response: Response,
) => Promise<void>;

const FUNCTION_OPTIONS: HttpsOptions = {
  ...FULL_CPU_OPTIONS,
  // Any origin is safe, because the credential is a header and never a cookie.
  cors: true,
  // A request holds several copies of its file. By default, 80 requests would share 256 MiB.
  memory: '1GiB',
  concurrency: 30,
};
const HTTP_STATUS = { noContent: 204, notFound: 404, methodNotAllowed: 405 };
const FILE_HEADERS = {
  'Cache-Control': 'private, max-age=31536000, immutable',
  'X-Content-Type-Options': 'nosniff',
};

async function authenticateRequest({ auth }: ServiceContext, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new AppError('unauthenticated', 'the Authorization header has no valid ID token');
  }
}

const handleUpload: MethodHandler = async (context, request, response) => {
  const userId = await authenticateRequest(context, request);
  // `rawBody` is undefined, despite its type, when the request has no body.
  const bytes = request.rawBody ?? Buffer.alloc(0);
  response.json(await uploadMedia(context, userId, bytes, request.get('Content-Type')));
};

const handleDownload: MethodHandler = async ({ database }, request, response) => {
  const mediaId = findMediaId(request.path);
  const file = mediaId && (await findMediaFile(database, mediaId));
  if (file) response.set(FILE_HEADERS).type(file.mimeType).send(file.bytes);
  else response.sendStatus(HTTP_STATUS.notFound);
};

const handleDelete: MethodHandler = async (context, request, response) => {
  const userId = await authenticateRequest(context, request);
  const mediaId = findMediaId(request.path);
  if (!mediaId) throw new AppError('invalid_request', 'the path has no media id');
  // Only `deleteEvent` removes a sent file, because it keeps the evidence of a match chat.
  const file = (await context.database.mediaFiles.doc(mediaId).get()).data();
  if (file?.isSent && file.ownerId === userId)
    throw new AppError('event_not_deletable', 'an event uses the file');
  await deleteMediaFile(context.database, userId, mediaId);
  response.sendStatus(HTTP_STATUS.noContent);
};

export function createMediaFunctions(getContext: () => ServiceContext) {
  const defineFunction = (handlersByMethod: Record<string, MethodHandler>) =>
    onRequest(FUNCTION_OPTIONS, async (request, response) => {
      const handleMethod = handlersByMethod[request.method];
      if (!handleMethod) {
        response.set('Allow', Object.keys(handlersByMethod).join(', '));
        response.status(HTTP_STATUS.methodNotAllowed).json({ code: 'invalid_request' });
        return;
      }
      try {
        await handleMethod(getContext(), request, response);
      } catch (error) {
        const { httpErrorCode, details } = convertToHttpsError(getContext(), error);
        response.status(httpErrorCode.status).json(details);
      }
    });

  return {
    [MEDIA_FUNCTION_NAMES.upload]: defineFunction({ POST: handleUpload }),
    [MEDIA_FUNCTION_NAMES.resource]: defineFunction({ GET: handleDownload, DELETE: handleDelete }),
  };
}

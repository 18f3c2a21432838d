import { AppError, type ErrorCode } from '@poppet/core';
import { getHashedId } from '../database/hashedId';
import type { ServiceContext } from '../services/context';
import { requireInvite } from '../services/invites/inviteLinks';
import { findEmailRecordByToken } from '../services/invites/optOut';
import type { PictureFile } from '../services/picture';
import { findPictureFile, getPictureFile } from '../services/pictures/pictureCache';
import { getLimitedProfile } from '../services/users/users';
import { renderInvitePage, renderOptOutPage, renderUnknownInvitePage } from './invitePages';
import { MASCOT_MOOD_IDS, renderNoticePage, type MascotName, type Site } from './layout';
import { POLICY_PAGES } from './policyPages';

interface WebRequest {
  method: string;
  path: string;
  ipAddress: string;
}

export interface WebResponse {
  status: number;
  mimeType: string;
  cacheControl: string;
  body: string | Buffer;
}

interface Route {
  pattern: RegExp;
  /** `parameter` is the first group of `pattern`. */
  respond: (
    context: ServiceContext,
    parameter: string,
    request: WebRequest,
  ) => Promise<WebResponse>;
}

const HTTP_STATUS = { ok: 200, notFound: 404, tooManyRequests: 429, serverError: 500 };

function createPageResponse(body: string, status = HTTP_STATUS.ok): WebResponse {
  return { status, mimeType: 'text/html', cacheControl: 'no-store', body };
}

function createFileResponse({ mimeType, bytes }: PictureFile): WebResponse {
  return { status: HTTP_STATUS.ok, mimeType, cacheControl: 'private, max-age=3600', body: bytes };
}

function createInvitePictureRoute(pattern: RegExp, type: 'inviteWave' | 'invitePreview'): Route {
  return {
    pattern,
    async respond(context, code, { ipAddress }) {
      const { inviter } = await requireInvite(context, code, getHashedId(ipAddress));
      const picture = { type, avatar: getLimitedProfile(inviter).avatar };
      return createFileResponse(await getPictureFile(context, { picture, userIds: [inviter.id] }));
    },
  };
}

const ROUTES: Route[] = [
  ...Object.entries(POLICY_PAGES).map(([path, renderPolicyPage]): Route => ({
    pattern: new RegExp(`/${path}$`),
    respond: async context => createPageResponse(renderPolicyPage(context)),
  })),
  createInvitePictureRoute(/\/invite\/([^/]+)\/wave\.gif$/, 'inviteWave'),
  createInvitePictureRoute(/\/invite\/([^/]+)\/preview\.jpg$/, 'invitePreview'),
  {
    pattern: /\/invite\/([^/]+)$/,
    async respond(context, input, { ipAddress }) {
      const { code, inviter } = await requireInvite(context, input, getHashedId(ipAddress));
      return createPageResponse(renderInvitePage(context, code, inviter.displayName));
    },
  },
  {
    pattern: /\/clips\/([0-9a-f]{64})\.gif$/,
    async respond(context, pictureId) {
      const file = await findPictureFile(context, pictureId);
      if (!file) throw new AppError('media_not_found', `picture ${pictureId} is not cached`);
      return createFileResponse(file);
    },
  },
  {
    pattern: new RegExp(`/mascot/(${Object.keys(MASCOT_MOOD_IDS).join('|')})\\.png$`),
    async respond(context, name) {
      const picture = { type: 'mascot', moodId: MASCOT_MOOD_IDS[name as MascotName] } as const;
      return createFileResponse(await getPictureFile(context, { picture, userIds: [] }));
    },
  },
  {
    pattern: /\/stop-invites\/([^/]+)$/,
    // Only POST opts out, because mail scanners open every link in an e-mail.
    async respond(context, token, { method }) {
      const record = await findEmailRecordByToken(context.database, token);
      if (!record) throw new AppError('invalid_request', 'token matches no address');
      if (method === 'POST') await record.ref.update({ isOptedOut: true });
      return createPageResponse(
        renderOptOutPage(context, method === 'POST' || record.data().isOptedOut === true),
      );
    },
  },
];

export async function routeWebRequest(
  context: ServiceContext,
  request: WebRequest,
): Promise<WebResponse> {
  for (const { pattern, respond } of ROUTES) {
    const match = pattern.exec(request.path.replace(/\/$/, ''));
    if (match) return respond(context, match[1] ?? '', request);
  }
  throw new AppError('invalid_request', 'path matches no route');
}

export function renderErrorPage(site: Site, errorCode: ErrorCode): WebResponse {
  const createNotice = (status: number, heading: string, text: string) =>
    createPageResponse(renderNoticePage(site, { mascot: 'confused', heading, text }), status);

  switch (errorCode) {
    case 'invite_not_found':
      return createPageResponse(renderUnknownInvitePage(site), HTTP_STATUS.notFound);
    case 'invite_code_limit_reached':
      return createNotice(
        HTTP_STATUS.tooManyRequests,
        'Too many tries',
        "Too many invites that don't work were opened from your network. Try again tomorrow.",
      );
    case 'unknown':
      return createNotice(
        HTTP_STATUS.serverError,
        'Something went wrong',
        'Reload the page in a moment.',
      );
    default:
      return createNotice(
        HTTP_STATUS.notFound,
        "This link doesn't work",
        'It has expired, or part of it is missing. Open it again, or copy all of it into your browser.',
      );
  }
}

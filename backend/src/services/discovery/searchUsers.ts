import {
  AppError,
  isValidEmail,
  MIN_SEARCH_LENGTH,
  normalizeEmail,
  normalizeSearchText,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { findVerifiedEmails } from '../users/authUsers';
import { requireCaller } from '../users/users';
import { findVisibleUser } from './foundUsers';

const MAX_RESULT_COUNT = 20;
const LAST_CODE_POINT = '\u{10FFFF}';

async function findUserIds({ database, auth }: ServiceContext, searchText: string) {
  if (isValidEmail(searchText)) {
    const emailsByUserId = await findVerifiedEmails(auth, [normalizeEmail(searchText)]);
    return [...emailsByUserId.keys()];
  }
  const prefix = normalizeSearchText(searchText);
  const { docs } = await database.names
    .orderBy('searchName')
    .startAt(prefix)
    .endAt(prefix + LAST_CODE_POINT)
    .limit(MAX_RESULT_COUNT)
    .get();
  return docs.map(name => name.data().userId);
}

/** Finds users by a prefix of the display name or by an exact, verified e-mail address. */
export async function searchUsers(
  context: ServiceContext,
  callerId: string,
  { searchText }: EndpointRequest<'searchUsers'>,
): Promise<EndpointResponse<'searchUsers'>> {
  if (Array.from(normalizeSearchText(searchText)).length < MIN_SEARCH_LENGTH) {
    throw new AppError('search_too_short', `searchText is shorter than ${MIN_SEARCH_LENGTH}`);
  }
  requireCaller(await context.database.users.doc(callerId).get());
  await consumeQuota(context, { userId: callerId, quotaName: 'searches' });

  const userIds = await findUserIds(context, searchText);
  const users = await Promise.all(
    userIds.map(userId => findVisibleUser(context.database, callerId, userId)),
  );
  return { users: users.filter(user => user !== null) };
}

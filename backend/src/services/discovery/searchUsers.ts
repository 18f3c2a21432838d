import {
  AppError,
  isValidEmail,
  MIN_SEARCH_LENGTH,
  normalizeEmail,
  normalizeSearchText,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import type { Database } from '../../database/database';
import type { ServiceContext } from '../context';
import { getSearchKey } from '../profiles/nameSearch';
import { consumeQuota } from '../quotas';
import { findVerifiedEmails } from '../users/authUsers';
import { requireCaller } from '../users/users';
import { findVisibleUser } from './foundUsers';

const MAX_RESULT_COUNT = 20;
const LAST_CODE_POINT = '\u{10FFFF}';

async function findVisibleUsers(database: Database, callerId: string, userIds: string[]) {
  const users = await Promise.all(userIds.map(id => findVisibleUser(database, callerId, id)));
  return users.filter(user => user !== null);
}

async function searchByName(database: Database, callerId: string, searchText: string) {
  const prefix = normalizeSearchText(searchText);
  const searchKey = getSearchKey(searchText);
  // The first query sorts an exact match first, however many other names contain the word.
  const queries = [
    database.names
      .orderBy('searchName')
      .startAt(prefix)
      .endAt(prefix + LAST_CODE_POINT),
    database.names.where('searchPrefixes', 'array-contains', searchKey),
  ];
  const results = await Promise.all(queries.map(query => query.limit(MAX_RESULT_COUNT).get()));
  const userIds = new Set(results.flatMap(({ docs }) => docs.map(name => name.data().userId)));
  const users = await findVisibleUsers(database, callerId, [...userIds].slice(0, MAX_RESULT_COUNT));

  // A user who blocked the caller is shown with their name at the time of the block, so a match
  // with only their current name would reveal that name.
  return users.filter(({ displayName }) => getSearchKey(displayName).includes(searchKey));
}

/** Finds users by the start of a word of their name, or by an exact, verified e-mail address. */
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

  const { database, auth } = context;
  if (!isValidEmail(searchText))
    return { users: await searchByName(database, callerId, searchText) };
  const emailsByUserId = await findVerifiedEmails(auth, [normalizeEmail(searchText)]);
  return { users: await findVisibleUsers(database, callerId, [...emailsByUserId.keys()]) };
}

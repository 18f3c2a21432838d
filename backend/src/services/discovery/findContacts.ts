import {
  AppError,
  isValidEmail,
  MAX_EMAILS_PER_CONTACT_LOOKUP,
  normalizeEmail,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';
import { findVerifiedEmails } from '../users/authUsers';
import { requireCaller } from '../users/users';
import { findVisibleUser } from './foundUsers';

/** Skips malformed addresses, which are common in address books. Stores none of the addresses. */
export async function findContacts(
  context: ServiceContext,
  callerId: string,
  request: EndpointRequest<'findContacts'>,
): Promise<EndpointResponse<'findContacts'>> {
  if (request.emails.length > MAX_EMAILS_PER_CONTACT_LOOKUP) {
    throw new AppError(
      'contact_limit_reached',
      `emails length ${request.emails.length} exceeds ${MAX_EMAILS_PER_CONTACT_LOOKUP}`,
    );
  }
  const emails = [...new Set(request.emails.filter(isValidEmail).map(normalizeEmail))];
  requireCaller(await context.database.users.doc(callerId).get());
  await consumeQuota(context, {
    userId: callerId,
    quotaName: 'contactEmails',
    amount: emails.length,
  });

  const emailsByUserId = await findVerifiedEmails(context.auth, emails);
  const users = await Promise.all(
    Array.from(emailsByUserId, async ([userId, email]) => {
      const user = await findVisibleUser(context.database, callerId, userId);
      return user && { ...user, email };
    }),
  );
  return { users: users.filter(user => user !== null) };
}

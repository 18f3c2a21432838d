import type { CoinLedgerDocument, InviteDocument } from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import { withUpdateTime } from '../database/updateTime';
import { getFriendshipRef, isPendingFrom } from '../services/friendships/friendshipDocuments';
import { getNotificationRef } from '../services/notifications/notificationDocuments';
import { getEmailRecordRef } from '../services/users/emailRecords';
import { findActiveUser } from '../services/users/users';
import type { Migration } from './migration';

/** `createProfile` stores the user and the request within its timeout of one minute. */
const MAX_SIGN_UP_DURATION_MS = 60_000;

export const addInviterNames: Migration<InviteDocument<Timestamp>> = {
  name: 'addInviterNames',
  getDocuments: database => database.invites,
  migrateDocument: ({ database }, { ref }) =>
    database.firestore.runTransaction(async transaction => {
      const invite = (await transaction.get(ref)).data();
      if (!invite || invite.inviterName) return;
      const inviter = findActiveUser(await database.users.doc(invite.inviterId).get());
      if (inviter) transaction.update(ref, { inviterName: inviter.displayName.toLowerCase() });
    }),
};

/** Release 1.0.0 sent a request in the name of each e-mailed user who signed up. */
export const reverseInviteRequests: Migration<InviteDocument<Timestamp>> = {
  name: 'reverseInviteRequests',
  getDocuments: database => database.invites,
  async migrateDocument(context, snapshot) {
    const { database } = context;
    const { inviterId, joinedUserId } = snapshot.data();
    if (!joinedUserId) return;

    await database.firestore.runTransaction(async transaction => {
      const friendship = (
        await transaction.get(getFriendshipRef(database, inviterId, joinedUserId))
      ).data();
      const invitee = findActiveUser(await database.users.doc(joinedUserId).get());
      if (!invitee || !friendship || !isPendingFrom(friendship, invitee.id)) return;
      if (friendship.createdAt.toMillis() - invitee.createdAt.toMillis() > MAX_SIGN_UP_DURATION_MS)
        return;

      transaction.update(
        getFriendshipRef(database, inviterId, joinedUserId),
        withUpdateTime({ requestedBy: inviterId }),
      );
      transaction.delete(
        getNotificationRef(database, {
          type: 'invite_joined',
          recipientId: inviterId,
          actorId: invitee.id,
        }),
      );
    });
  },
};

export const recordRewardedAddresses: Migration<CoinLedgerDocument<Timestamp>> = {
  name: 'recordRewardedAddresses',
  getDocuments: database => database.coinLedger,
  async migrateDocument({ database }, snapshot) {
    const { reason, refId } = snapshot.data();
    if (reason !== 'first_invite_joined' || !refId) return;
    const invitee = (await database.users.doc(refId).get()).data();
    if (!invitee) return;
    await getEmailRecordRef(database, invitee.email).set(
      { hasRewardedInviter: true },
      { merge: true },
    );
  },
};

import type { EndpointName } from '@poppet/core';
import { createProfile } from '../services/accounts/createProfile';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { checkDisplayName, updateDisplayName } from '../services/accounts/displayNames';
import { setMood } from '../services/accounts/moods';
import { saveAvatar } from '../services/accounts/saveAvatar';
import { getAccountStatus, syncAccount } from '../services/accounts/sessions';
import { claimDailyReward } from '../services/coins/claimDailyReward';
import { purchaseItem } from '../services/coins/purchaseItem';
import type { ServiceContext } from '../services/context';
import { deleteEvent } from '../services/conversations/deleteEvent';
import { resolveDeniedEvent } from '../services/conversations/eventReceipts';
import { markConversationRead } from '../services/conversations/markConversationRead';
import { logErrorReport } from '../services/diagnostics/logErrorReport';
import { findContacts } from '../services/discovery/findContacts';
import { searchUsers } from '../services/discovery/searchUsers';
import { getFriendProfile, removeFriend } from '../services/friendships/friends';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
} from '../services/friendships/pendingRequests';
import { sendFriendRequest } from '../services/friendships/sendFriendRequest';
import { consumeGift, sendGift } from '../services/gifts/gifts';
import { sendInvite } from '../services/invites/sendInvite';
import { leaveMatch } from '../services/matching/leaveMatch';
import { joinMatchQueue, leaveMatchQueue } from '../services/matching/matchQueue';
import { setPrivateOnly } from '../services/matching/setPrivateOnly';
import { registerPushToken, unregisterPushToken } from '../services/notifications/pushTokens';
import { clearNotification } from '../services/notifications/sendEventPush';
import { blockUser, unblockUser } from '../services/safety/blocks';
import { reportUser } from '../services/safety/reportUser';
import { createCallableFactory } from './callableFactory';

export function createCallables(getContext: () => ServiceContext) {
  const { defineCallable, definePublicCallable } = createCallableFactory(getContext);
  return {
    checkDisplayName: definePublicCallable('checkDisplayName', checkDisplayName),
    createProfile: defineCallable('createProfile', createProfile),
    updateDisplayName: defineCallable('updateDisplayName', updateDisplayName),
    saveAvatar: defineCallable('saveAvatar', saveAvatar),
    setMood: defineCallable('setMood', setMood),
    setPrivateOnly: defineCallable('setPrivateOnly', setPrivateOnly),
    registerPushToken: defineCallable('registerPushToken', registerPushToken),
    unregisterPushToken: defineCallable('unregisterPushToken', unregisterPushToken),
    releasePushToken: definePublicCallable('releasePushToken', (context, _callerId, request) =>
      unregisterPushToken(context, request.userId, request),
    ),
    clearNotification: defineCallable('clearNotification', clearNotification),
    syncAccount: defineCallable('syncAccount', syncAccount),
    getAccountStatus: definePublicCallable('getAccountStatus', getAccountStatus),
    reportError: definePublicCallable('reportError', logErrorReport),
    deleteAccount: defineCallable('deleteAccount', (context, userId, _request, session) =>
      deleteAccount(context, userId, session),
    ),

    searchUsers: defineCallable('searchUsers', searchUsers),
    findContacts: defineCallable('findContacts', findContacts),
    getFriendProfile: defineCallable('getFriendProfile', getFriendProfile),
    sendFriendRequest: defineCallable('sendFriendRequest', sendFriendRequest),
    cancelFriendRequest: defineCallable('cancelFriendRequest', cancelFriendRequest),
    acceptFriendRequest: defineCallable('acceptFriendRequest', acceptFriendRequest),
    declineFriendRequest: defineCallable('declineFriendRequest', declineFriendRequest),
    removeFriend: defineCallable('removeFriend', removeFriend),
    blockUser: defineCallable('blockUser', blockUser),
    unblockUser: defineCallable('unblockUser', unblockUser),
    reportUser: defineCallable('reportUser', reportUser),
    sendInvite: defineCallable('sendInvite', sendInvite),

    markConversationRead: defineCallable('markConversationRead', markConversationRead),
    resolveDeniedEvent: defineCallable('resolveDeniedEvent', resolveDeniedEvent),
    deleteEvent: defineCallable('deleteEvent', deleteEvent),

    purchase: defineCallable('purchase', purchaseItem),
    sendGift: defineCallable('sendGift', sendGift),
    consumeGift: defineCallable('consumeGift', consumeGift),
    dailyLogin: defineCallable('dailyLogin', claimDailyReward),

    joinMatchQueue: defineCallable('joinMatchQueue', joinMatchQueue),
    leaveMatchQueue: defineCallable('leaveMatchQueue', leaveMatchQueue),
    leaveMatch: defineCallable('leaveMatch', leaveMatch),
  } satisfies Record<EndpointName, unknown>;
}

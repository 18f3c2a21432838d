import { INVITE_CHANNELS, MAX_EMAIL_LENGTH, type FriendEndpoints } from '@poppet/core';
import { z } from 'zod';
import { findContacts } from '../../services/discovery/findContacts';
import { searchUsers } from '../../services/discovery/searchUsers';
import { removeFriend } from '../../services/friendships/friends';
import { getFriendProfile } from '../../services/friendships/getFriendProfile';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
} from '../../services/friendships/pendingRequests';
import { sendFriendRequest } from '../../services/friendships/sendFriendRequest';
import { sendInvite } from '../../services/invites/sendInvite';
import type { CallableDefinitions } from './callableDefinition';
import { userReference } from './fieldSchemas';

export const FRIEND_CALLABLES: CallableDefinitions<FriendEndpoints> = {
  searchUsers: {
    schema: z.object({ searchText: z.string().max(MAX_EMAIL_LENGTH) }),
    service: searchUsers,
  },
  findContacts: { schema: z.object({ emails: z.array(z.string()) }), service: findContacts },
  getFriendProfile: { schema: userReference, service: getFriendProfile },
  sendFriendRequest: { schema: userReference, service: sendFriendRequest },
  cancelFriendRequest: { schema: userReference, service: cancelFriendRequest },
  acceptFriendRequest: { schema: userReference, service: acceptFriendRequest },
  declineFriendRequest: { schema: userReference, service: declineFriendRequest },
  removeFriend: { schema: userReference, service: removeFriend },
  sendInvite: {
    schema: z.object({ channel: z.enum(INVITE_CHANNELS), target: z.string() }),
    service: sendInvite,
  },
};

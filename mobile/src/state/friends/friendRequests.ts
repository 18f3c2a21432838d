import { getErrorCode, INVITE_COOLDOWN_DAYS } from '@poppet/core';
import { milliseconds } from 'date-fns/milliseconds';
import { defineCallable, defineRequest, requestApi } from '../requests/requestApi';
import { selectUserId } from '../session/sessionSlice';
import { selectOwnEmail } from '../user/userSelectors';
import { buildContactEntries, mergeContacts } from './contactEntries';
import { selectContactLookups } from './contactLookupsSlice';
import { lookUpContacts } from './contactThunks';

/** After a failed lookup, `entries` lists every contact that was not looked up as invitable. */
const getContacts = defineRequest(
  async (_argument, { contactsService, dispatch, getState, signal }) => {
    const contacts = mergeContacts(await contactsService.getContacts(), selectOwnEmail(getState()));
    const emails = contacts.flatMap(contact => contact.emails);
    const lookupErrorCode = await dispatch(lookUpContacts(emails, signal)).then(
      () => null,
      getErrorCode,
    );
    const entries = buildContactEntries(contacts, selectContactLookups(getState()));
    return { entries, lookupErrorCode };
  },
  { worksOffline: true },
);

/** Returns the addresses that cannot be invited again yet. */
const getInvitedEmails = defineRequest(async (_argument, { firebaseClient, getState }) => {
  const invites = await firebaseClient.queries.getInvites(selectUserId(getState()));
  const cutoffMs = Date.now() - milliseconds({ days: INVITE_COOLDOWN_DAYS });
  return invites.filter(({ createdAt }) => createdAt > cutoffMs).map(({ target }) => target);
});

export const friendApi = requestApi.enhanceEndpoints({ addTagTypes: ['invites'] }).injectEndpoints({
  endpoints: build => ({
    acceptFriendRequest: build.mutation(defineCallable('acceptFriendRequest')),
    blockUser: build.mutation(defineCallable('blockUser')),
    cancelFriendRequest: build.mutation(defineCallable('cancelFriendRequest')),
    declineFriendRequest: build.mutation(defineCallable('declineFriendRequest')),
    getContacts: build.query(getContacts),
    getFriendProfile: build.query(defineCallable('getFriendProfile')),
    getInvitedEmails: build.query({ ...getInvitedEmails, providesTags: ['invites'] }),
    leaveMatch: build.mutation(defineCallable('leaveMatch')),
    removeFriend: build.mutation(defineCallable('removeFriend')),
    reportUser: build.mutation(defineCallable('reportUser')),
    searchUsers: build.query(defineCallable('searchUsers')),
    sendFriendRequest: build.mutation(defineCallable('sendFriendRequest')),
    sendInvite: build.mutation({ ...defineCallable('sendInvite'), invalidatesTags: ['invites'] }),
    unblockUser: build.mutation(defineCallable('unblockUser')),
  }),
});

export const {
  useBlockUserMutation,
  useGetContactsQuery,
  useGetFriendProfileQuery,
  useGetInvitedEmailsQuery,
  useLeaveMatchMutation,
  useRemoveFriendMutation,
  useReportUserMutation,
  useSearchUsersQuery,
  useSendInviteMutation,
} = friendApi;

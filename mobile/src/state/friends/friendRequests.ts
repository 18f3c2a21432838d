import { getErrorCode } from '@poppet/core';
import { defineCallable, defineRequest, requestApi } from '../requests/requestApi';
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

export const friendApi = requestApi.injectEndpoints({
  endpoints: build => ({
    acceptFriendRequest: build.mutation(defineCallable('acceptFriendRequest')),
    blockUser: build.mutation(defineCallable('blockUser')),
    cancelFriendRequest: build.mutation(defineCallable('cancelFriendRequest')),
    declineFriendRequest: build.mutation(defineCallable('declineFriendRequest')),
    getContacts: build.query(getContacts),
    getFriendProfile: build.query(defineCallable('getFriendProfile')),
    leaveMatch: build.mutation(defineCallable('leaveMatch')),
    removeFriend: build.mutation(defineCallable('removeFriend')),
    reportUser: build.mutation(defineCallable('reportUser')),
    searchUsers: build.query(defineCallable('searchUsers')),
    sendFriendRequest: build.mutation(defineCallable('sendFriendRequest')),
    sendInvite: build.mutation(defineCallable('sendInvite')),
    unblockUser: build.mutation(defineCallable('unblockUser')),
  }),
});

export const {
  useBlockUserMutation,
  useGetContactsQuery,
  useGetFriendProfileQuery,
  useLeaveMatchMutation,
  useRemoveFriendMutation,
  useReportUserMutation,
  useSearchUsersQuery,
  useSendInviteMutation,
} = friendApi;

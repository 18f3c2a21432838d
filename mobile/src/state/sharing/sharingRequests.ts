import { defineCallable, requestApi } from '../requests/requestApi';

export const {
  useAcceptInviteMutation,
  useExportClipMutation,
  useGetInviteLinkMutation,
  useGetInvitePreviewQuery,
  useLazyGetInvitePreviewQuery,
  useRevokeInviteLinksMutation,
} = requestApi.injectEndpoints({
  endpoints: build => ({
    acceptInvite: build.mutation(defineCallable('acceptInvite')),
    exportClip: build.mutation(defineCallable('exportClip')),
    getInviteLink: build.mutation(defineCallable('getInviteLink')),
    getInvitePreview: build.query(defineCallable('getInvitePreview')),
    revokeInviteLinks: build.mutation(defineCallable('revokeInviteLinks')),
  }),
});

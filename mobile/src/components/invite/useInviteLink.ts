import type { InviteLink } from '@poppet/core';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../state/hooks';
import { partnerSought } from '../../state/rewards/announcementsSlice';
import { useGetInviteLinkMutation } from '../../state/sharing/sharingRequests';

const INVITE_MESSAGE = 'Join me on Poppet, where our avatars act out the chat!';

/**
 * Each function creates a new link, because only the first user to accept a link becomes a friend
 * at once.
 */
export function useInviteLink() {
  const dispatch = useAppDispatch();
  const { shareService } = useServices();
  const [getInviteLink] = useGetInviteLinkMutation();
  const createLink = (): Promise<InviteLink> => getInviteLink({}).unwrap();

  return {
    createLink,
    async shareLink() {
      await shareService.shareLink({ message: INVITE_MESSAGE, url: (await createLink()).url });
      dispatch(partnerSought());
    },
    async textLink(phoneNumber: string) {
      const { url } = await createLink();
      await shareService.composeTextMessage(phoneNumber, `${INVITE_MESSAGE} ${url}`);
      dispatch(partnerSought());
    },
  };
}

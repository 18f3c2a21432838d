import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../state/hooks';
import { selectOwnDisplayName } from '../../state/user/userSelectors';

/** Returns a function that opens the share sheet with the download link and the user's name. */
export function useShareInviteLink(): () => Promise<void> {
  const { shareService, links } = useServices();
  const displayName = useAppSelector(selectOwnDisplayName);

  return () =>
    shareService.shareLink({
      message: `Join me on Poppet, where our avatars act out the chat! When it asks who invited you, enter "${displayName}".`,
      url: links.downloadUrl,
    });
}

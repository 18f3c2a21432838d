import Share2 from 'lucide-react-native/icons/share-2';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useSendInviteMutation } from '../../state/friends/friendRequests';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { useShareInviteLink } from './useShareInviteLink';

export function FacebookInviteRow() {
  const { errorReporter } = useServices();
  const [sendInvite] = useSendInviteMutation();
  const shareInviteLink = useShareInviteLink();
  const shareTask = useTask(async () => {
    await shareInviteLink();
    // The reward depends on the name that the invitee enters, and not on this record.
    sendInvite({ channel: 'facebook', target: '' })
      .unwrap()
      .catch((error: unknown) => errorReporter.reportError('recordFacebookInvite', error));
  });

  return (
    <MenuGroup>
      <Row
        isLink
        icon={Share2}
        title="Share on Facebook"
        subtitle="Or in any other app"
        onPress={shareTask.run}
      />
    </MenuGroup>
  );
}

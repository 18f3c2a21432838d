import Share2 from 'lucide-react-native/icons/share-2';
import { useCallEndpoint } from '../../hooks/useCallEndpoint';
import { useTask } from '../../hooks/useTask';
import { ignoreFailure } from '../../state/sync/failures';
import { LinkRow } from '../common/rows/LinkRow';
import { MenuGroup } from '../common/rows/MenuGroup';
import { useShareInviteLink } from './useShareInviteLink';

export function FacebookInviteRow() {
  const callEndpoint = useCallEndpoint();
  const shareInviteLink = useShareInviteLink();
  const shareTask = useTask(async () => {
    await shareInviteLink();
    // The reward depends on the name that the invitee enters, and not on this record.
    callEndpoint('sendInvite', { channel: 'facebook', target: '' }).catch(ignoreFailure);
  });

  return (
    <MenuGroup>
      <LinkRow
        icon={Share2}
        title="Share on Facebook"
        subtitle="Or in any other app"
        onPress={shareTask.run}
      />
    </MenuGroup>
  );
}

import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useSendInviteMutation } from '../../state/friends/friendRequests';
import { useRevokeInviteLinksMutation } from '../../state/sharing/sharingRequests';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';
import { useInviteLink } from './useInviteLink';

export function InviteOptions() {
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const { shareLink } = useInviteLink();
  const [sendInvite] = useSendInviteMutation();
  const [revokeInviteLinks] = useRevokeInviteLinksMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const facebookTask = useTask(() =>
    Promise.all([shareLink(), sendInvite({ channel: 'facebook', target: '' }).unwrap()]),
  );
  const revokeTask = useTask(async () => {
    await revokeInviteLinks({}).unwrap();
    setIsConfirming(false);
    showSuccess('Your links are turned off');
  });

  return (
    <>
      <MenuGroup>
        <Row isLink icon={Share2} title="Share on Facebook" onPress={facebookTask.run} />
        <Row
          isLink
          icon={Ticket}
          title="Enter an invite code"
          onPress={() => navigation.navigate('InviteCode')}
        />
        <Row icon={Link2Off} title="Turn off my links" onPress={() => setIsConfirming(true)} />
      </MenuGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Turn off your links?"
        message="Every link and QR code that you've shared stops working. Your friends stay, and you can share a new link at any time."
        confirmLabel="Turn off"
        isBusy={revokeTask.isRunning}
        onConfirm={revokeTask.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

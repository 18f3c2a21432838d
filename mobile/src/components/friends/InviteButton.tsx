import { getErrorCode } from '@poppet/core';
import Check from 'lucide-react-native/icons/check';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useSendInviteMutation } from '../../state/friends/friendRequests';
import { Button } from '../common/controls/Button';

interface InviteButtonProps {
  channel: 'email' | 'contacts';
  email: string;
  isInvited: boolean;
  onInvited: (email: string) => void;
}

export function InviteButton({ channel, email, isInvited, onInvited }: InviteButtonProps) {
  const [sendInvite] = useSendInviteMutation();
  const { showSuccess, showError } = useToast();
  const inviteTask = useTask(
    async () => {
      await sendInvite({ channel, target: email }).unwrap();
      showSuccess(`Invite sent to ${email}`);
      onInvited(email);
    },
    error => {
      showError(error);
      if (getErrorCode(error) === 'invite_cooldown') onInvited(email);
    },
  );
  const label = isInvited ? 'Invited' : 'Invite';

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${email}`}
      icon={isInvited ? Check : undefined}
      variant="light"
      size="compact"
      isDisabled={isInvited}
      isBusy={inviteTask.isRunning}
      onPress={inviteTask.run}
    />
  );
}

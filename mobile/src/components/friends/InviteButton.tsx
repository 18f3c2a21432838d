import Check from 'lucide-react-native/icons/check';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import {
  useGetInvitedEmailsQuery,
  useSendInviteMutation,
} from '../../state/friends/friendRequests';
import { Button } from '../common/controls/Button';
import { INVITE_STATUS_TEXT } from './inviteText';

interface InviteButtonProps {
  channel: 'email' | 'contacts';
  email: string;
}

export function InviteButton({ channel, email }: InviteButtonProps) {
  const { data: invitedEmails } = useGetInvitedEmailsQuery();
  const [sendInvite, { data: response, originalArgs }] = useSendInviteMutation();
  const { showSuccess, showErrorText } = useToast();
  const inviteTask = useTask(async () => {
    const { status } = await sendInvite({ channel, target: email }).unwrap();
    const showResult = status === 'not_sent' ? showErrorText : showSuccess;
    showResult(INVITE_STATUS_TEXT[status](email));
  });
  // The response arrives before the list reloads. A list can reuse this row for another address.
  const wasJustInvited =
    originalArgs?.target === email && response && response.status !== 'not_sent';
  const isInvited = wasJustInvited || invitedEmails?.includes(email);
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

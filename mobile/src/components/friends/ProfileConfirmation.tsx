import { useTask } from '../../hooks/useTask';
import {
  useBlockUserMutation,
  useLeaveMatchMutation,
  useRemoveFriendMutation,
} from '../../state/friends/friendRequests';
import { AvatarHead } from '../avatar/AvatarHead';
import { ConfirmButtons } from '../common/controls/ConfirmButtons';
import { SheetMessage } from '../common/sheets/SheetMessage';
import { getConfirmation, type ConfirmedAction, type ProfileStepProps } from './profileActions';

export function ProfileConfirmation({
  action,
  person,
  onComplete,
  onCancel,
}: ProfileStepProps & { action: ConfirmedAction }) {
  const { userId, conversationId } = person;
  const [removeFriend] = useRemoveFriendMutation();
  const [leaveMatch] = useLeaveMatchMutation();
  const [blockUser] = useBlockUserMutation();
  const requestByAction = {
    remove: () => removeFriend({ userId }),
    leave: () => leaveMatch({ conversationId }),
    block: () => blockUser({ userId }),
  };
  const confirmation = getConfirmation(action, person);
  const task = useTask(async () => {
    await requestByAction[action]().unwrap();
    onComplete(confirmation.successText);
  });

  return (
    <SheetMessage
      illustration={<AvatarHead avatar={person.profile.avatar} size={76} />}
      title={confirmation.title}
      message={confirmation.message}
    >
      <ConfirmButtons
        confirmLabel={confirmation.confirmLabel}
        isDestructive
        isBusy={task.isRunning}
        onConfirm={task.run}
        onCancel={onCancel}
      />
    </SheetMessage>
  );
}

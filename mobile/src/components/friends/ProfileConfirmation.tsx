import { useCallEndpoint } from '../../hooks/useCallEndpoint';
import { useTask } from '../../hooks/useTask';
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
  const callEndpoint = useCallEndpoint();
  const confirmation = getConfirmation(action, person);
  const task = useTask(async () => {
    await confirmation.sendRequest(callEndpoint);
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

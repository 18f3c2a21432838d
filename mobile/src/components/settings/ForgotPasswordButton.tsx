import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useSendPasswordResetMutation } from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnEmail } from '../../state/user/userSelectors';
import { Button } from '../common/controls/Button';

export function ForgotPasswordButton() {
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const { showSuccess } = useToast();
  const email = useAppSelector(selectOwnEmail);
  const resetTask = useTask(async () => {
    await sendPasswordReset(email).unwrap();
    showSuccess(`Reset link sent to ${email}`);
  });

  return (
    <Button
      label="Forgot your password?"
      variant="text"
      size="compact"
      isBusy={resetTask.isRunning}
      onPress={resetTask.run}
    />
  );
}

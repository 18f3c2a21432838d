import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useSendOwnPasswordResetMutation } from '../../state/account/accountRequests';
import { Button } from '../common/controls/Button';

export function ForgotPasswordButton() {
  const [sendPasswordReset] = useSendOwnPasswordResetMutation();
  const { showSuccess } = useToast();
  const resetTask = useTask(async () => {
    const email = await sendPasswordReset().unwrap();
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

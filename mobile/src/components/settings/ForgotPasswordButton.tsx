import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../state/hooks';
import { selectOwnEmail } from '../../state/user/userSelectors';
import { Button } from '../common/controls/Button';

export function ForgotPasswordButton() {
  const { auth } = useServices().firebaseClient;
  const { showSuccess } = useToast();
  const email = useAppSelector(selectOwnEmail);
  const resetTask = useTask(async () => {
    await auth.sendPasswordReset(email);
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

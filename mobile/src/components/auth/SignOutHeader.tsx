import { useSignOutTask } from '../../hooks/useSignOutTask';
import { Button } from '../common/controls/Button';
import { Header } from '../common/layout/Header';

/** The header of the screens from which Settings cannot be reached. */
export function SignOutHeader() {
  const signOutTask = useSignOutTask();

  return (
    <Header>
      <Button
        label="Sign out"
        variant="text"
        size="compact"
        isBusy={signOutTask.isRunning}
        onPress={signOutTask.run}
      />
    </Header>
  );
}

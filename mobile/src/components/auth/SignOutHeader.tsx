import { useTask } from '../../hooks/useTask';
import { useAppDispatch } from '../../state/hooks';
import { signOut } from '../../state/session/sessionThunks';
import { Button } from '../common/Button';
import { Header } from '../common/Header';

/** The header of the screens that a user without a loaded profile sees. */
export function SignOutHeader() {
  const dispatch = useAppDispatch();
  const signOutTask = useTask(() => dispatch(signOut()));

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

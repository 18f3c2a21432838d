import { SignOutHeader } from '../../components/auth/SignOutHeader';
import { LoadError } from '../../components/common/LoadError';
import { Screen } from '../../components/common/Screen';

export function ProfileErrorScreen() {
  return (
    <Screen>
      <SignOutHeader />
      <LoadError source="user" title="Couldn't load your account" />
    </Screen>
  );
}

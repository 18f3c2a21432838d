import { SignOutHeader } from '../../components/auth/SignOutHeader';
import { Screen } from '../../components/common/layout/Screen';
import { LoadError } from '../../components/common/states/LoadError';

export function ProfileErrorScreen() {
  return (
    <Screen>
      <SignOutHeader />
      <LoadError source="user" title="Couldn't load your account" />
    </Screen>
  );
}

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function AvatarSetupScreen() {
  return (
    <Screen>
      <BackHeader title="AvatarSetup" />
    </Screen>
  );
}

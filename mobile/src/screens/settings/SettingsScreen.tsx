import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <BackHeader title="Settings" />
    </Screen>
  );
}

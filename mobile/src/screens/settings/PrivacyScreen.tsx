import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function PrivacyScreen() {
  return (
    <Screen>
      <BackHeader title="Privacy" />
    </Screen>
  );
}

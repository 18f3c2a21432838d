import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function DeleteAccountScreen() {
  return (
    <Screen>
      <BackHeader title="DeleteAccount" />
    </Screen>
  );
}

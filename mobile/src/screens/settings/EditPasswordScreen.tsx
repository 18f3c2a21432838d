import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function EditPasswordScreen() {
  return (
    <Screen>
      <BackHeader title="EditPassword" />
    </Screen>
  );
}

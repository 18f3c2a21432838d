import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function EditEmailScreen() {
  return (
    <Screen>
      <BackHeader title="EditEmail" />
    </Screen>
  );
}

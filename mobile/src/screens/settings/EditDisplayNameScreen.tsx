import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function EditDisplayNameScreen() {
  return (
    <Screen>
      <BackHeader title="EditDisplayName" />
    </Screen>
  );
}

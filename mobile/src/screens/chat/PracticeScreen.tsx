import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function PracticeScreen() {
  return (
    <Screen>
      <BackHeader title="Practice" />
    </Screen>
  );
}

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function MatchingScreen() {
  return (
    <Screen>
      <BackHeader title="Matching" />
    </Screen>
  );
}

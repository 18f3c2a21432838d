import X from 'lucide-react-native/icons/x';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { MatchProgress } from '../../components/matching/MatchProgress';

export function MatchingScreen() {
  return (
    <Screen>
      <BackHeader icon={X} />
      <MatchProgress />
    </Screen>
  );
}

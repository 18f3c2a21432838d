import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function CommunityRulesScreen() {
  return (
    <Screen>
      <BackHeader title="CommunityRules" />
    </Screen>
  );
}

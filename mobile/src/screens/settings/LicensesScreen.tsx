import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function LicensesScreen() {
  return (
    <Screen>
      <BackHeader title="Licenses" />
    </Screen>
  );
}

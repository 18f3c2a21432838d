import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function InventoryScreen() {
  return (
    <Screen>
      <BackHeader title="Inventory" />
    </Screen>
  );
}

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function StoreOverlayScreen() {
  return (
    <Screen>
      <BackHeader title="StoreOverlay" />
    </Screen>
  );
}

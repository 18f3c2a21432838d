import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function InviteScreen() {
  return (
    <Screen>
      <BackHeader title="Invite" />
    </Screen>
  );
}

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';

export function ChatScreen() {
  return (
    <Screen>
      <BackHeader title="Chat" />
    </Screen>
  );
}

import { BackHeader } from '../../components/common/BackHeader';
import { ConnectionPill } from '../../components/common/ConnectionPill';
import { OwnershipBoundary } from '../../components/common/OwnershipBoundary';
import { Screen } from '../../components/common/Screen';
import { ChatPickerSheet } from '../../components/store/ChatPickerSheet';
import { InventoryGrid } from '../../components/store/inventory/InventoryGrid';
import { useSendToChat } from '../../components/store/useSendToChat';
import type { ScreenProps } from '../../navigation/routes';

export function InventoryScreen({ route }: ScreenProps<'Inventory'>) {
  const { sendToChat, pickerProps } = useSendToChat(route.params?.conversationId);

  return (
    <Screen>
      <BackHeader title="Inventory" />
      <ConnectionPill />
      <OwnershipBoundary columnCount={2}>
        <InventoryGrid onUse={itemId => sendToChat({ type: 'gift_use', itemId })} />
      </OwnershipBoundary>
      <ChatPickerSheet {...pickerProps} />
    </Screen>
  );
}

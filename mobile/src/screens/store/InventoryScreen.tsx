import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { OwnershipBoundary } from '../../components/common/states/OwnershipBoundary';
import { ChatPickerSheet } from '../../components/store/ChatPickerSheet';
import { InventoryGrid } from '../../components/store/inventory/InventoryGrid';
import { useSendToChat } from '../../components/store/useSendToChat';
import type { ScreenProps } from '../../routing/routes';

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

import type { Avatar, CatalogItem } from '@poppet/core';
import { Sheet } from '../../common/Sheet';
import { ChatPickerSheet } from '../ChatPickerSheet';
import { useSendToChat } from '../useSendToChat';
import type { StoreOrigin } from '../useStoreOrigin';
import { ItemDetails } from './ItemDetails';
import { useNextStep } from './useNextStep';
import { usePurchase } from './usePurchase';

interface ItemSheetProps {
  /** The sheet is closed while this is undefined. */
  item: CatalogItem | undefined;
  avatar: Avatar;
  origin: StoreOrigin;
  onClose: () => void;
}

/** Holds what must outlive the sheet's content: request ids, and the step that follows it. */
export function ItemSheet({ item, avatar, origin, onClose }: ItemSheetProps) {
  const purchaseItem = usePurchase();
  const { sendToChat, pickerProps } = useSendToChat(
    origin.type === 'chat' ? origin.conversationId : undefined,
  );
  const getNextStep = useNextStep(origin, sendToChat);

  return (
    <>
      <Sheet isOpen={item !== undefined} onClose={onClose} accessibilityLabel={item?.name ?? ''}>
        {item && (
          <ItemDetails
            key={item.id}
            item={item}
            avatar={avatar}
            purchaseItem={purchaseItem}
            getNextStep={getNextStep}
            onClose={onClose}
          />
        )}
      </Sheet>
      <ChatPickerSheet {...pickerProps} />
    </>
  );
}

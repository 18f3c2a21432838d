import type { Avatar, CatalogItem } from '@poppet/core';
import { useState } from 'react';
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
  // As a key, this resets the checkout of an item that is reopened during the exit animation.
  const [closeCount, setCloseCount] = useState(0);

  function closeSheet() {
    setCloseCount(closeCount + 1);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={item !== undefined} onClose={closeSheet} accessibilityLabel={item?.name ?? ''}>
        {item && (
          <ItemDetails
            key={`${item.id}-${closeCount}`}
            item={item}
            avatar={avatar}
            purchaseItem={purchaseItem}
            getNextStep={getNextStep}
            onClose={closeSheet}
          />
        )}
      </Sheet>
      <ChatPickerSheet {...pickerProps} />
    </>
  );
}

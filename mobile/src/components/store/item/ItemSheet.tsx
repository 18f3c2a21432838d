import type { Avatar, CatalogItem } from '@poppet/core';
import { Sheet } from '../../common/sheets/Sheet';
import { ChatPickerSheet } from '../ChatPickerSheet';
import { useSendToChat } from '../useSendToChat';
import type { StoreOrigin } from '../useStoreOrigin';
import { ItemDetails } from './ItemDetails';
import { useNextStep } from './useNextStep';

interface ItemSheetProps {
  /** The sheet is closed while this is undefined. */
  item: CatalogItem | undefined;
  avatar: Avatar;
  origin: StoreOrigin;
  onClose: () => void;
}

/** Also holds the state of the next step, which continues after the sheet has closed. */
export function ItemSheet({ item, avatar, origin, onClose }: ItemSheetProps) {
  const { sendToChat, pickerProps } = useSendToChat(
    origin.type === 'chat' ? origin.conversationId : undefined,
  );
  const getNextStep = useNextStep(origin, sendToChat);

  return (
    <>
      <Sheet isOpen={item !== undefined} onClose={onClose} accessibilityLabel={item?.name ?? ''}>
        {item && (
          <ItemDetails item={item} avatar={avatar} getNextStep={getNextStep} onClose={onClose} />
        )}
      </Sheet>
      <ChatPickerSheet {...pickerProps} />
    </>
  );
}

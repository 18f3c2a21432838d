import type { Avatar, CatalogItem } from '@poppet/core';
import { useState } from 'react';
import { GiftNoteSheet } from '../../chat/GiftNoteSheet';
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
  const [giftAwaitingNote, setGiftAwaitingNote] = useState<CatalogItem>();
  const [note, setNote] = useState('');
  const { sendToChat, pickerProps } = useSendToChat(
    origin.type === 'chat' ? origin.conversationId : undefined,
    () => setNote(''),
  );
  const getNextStep = useNextStep(origin, sendToChat);

  function addNote() {
    onClose();
    setGiftAwaitingNote(item);
  }

  function sendWithNote() {
    setGiftAwaitingNote(undefined);
    if (giftAwaitingNote) sendToChat({ type: 'gift', itemId: giftAwaitingNote.id, note });
  }

  return (
    <>
      <Sheet isOpen={item !== undefined} onClose={onClose} accessibilityLabel={item?.name ?? ''}>
        {item && (
          <ItemDetails
            item={item}
            avatar={avatar}
            getNextStep={getNextStep}
            onAddNote={addNote}
            onClose={onClose}
          />
        )}
      </Sheet>
      <GiftNoteSheet
        isOpen={giftAwaitingNote !== undefined}
        label="Note for your gift"
        submitLabel={giftAwaitingNote ? getNextStep(giftAwaitingNote).label : ''}
        initialText={note}
        onChangeText={setNote}
        onSubmit={sendWithNote}
        onClose={() => setGiftAwaitingNote(undefined)}
      />
      <ChatPickerSheet {...pickerProps} />
    </>
  );
}

import { useState } from 'react';
import type { Chat } from '../../../state/chats/chat';
import { setReaction } from '../../../state/composer/changeThunks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { Sheet } from '../../common/sheets/Sheet';
import { ClipExportSheet } from '../../share/ClipExportSheet';
import { useClipExport } from '../../share/useClipExport';
import { EmojiSearch } from '../emoji/EmojiSearch';
import { useSendEvent } from '../useSendEvent';
import { EventOptions } from './EventOptions';
import { QuickReactions } from './QuickReactions';

interface EventMenuProps {
  /** Null while the menu is closed. */
  event: TimelineEvent | null;
  chat: Chat;
  onClose: () => void;
}

export function EventMenu({ event, chat, onClose }: EventMenuProps) {
  const sendEvent = useSendEvent();
  const clipExport = useClipExport();
  // This is reset when the sheet opens, so that the picker stays during the exit animation.
  const [isPicking, setIsPicking] = useState(false);
  const [wasOpen, setWasOpen] = useState(false);
  if (wasOpen !== (event !== null)) {
    setWasOpen(event !== null);
    if (event) setIsPicking(false);
  }

  function selectReaction(emoji: string | null) {
    if (event) sendEvent(setReaction(event, emoji));
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={event !== null}
        onClose={onClose}
        accessibilityLabel="Message options"
        isScrollable={!isPicking}
      >
        {isPicking && <EmojiSearch onSelectEmoji={selectReaction} />}
        {!isPicking && event && (
          <>
            {chat.status === 'active' && event.delivery.status !== 'failed' && (
              <QuickReactions
                selectedEmoji={event.reactions?.[chat.userId]}
                onSelect={selectReaction}
                onOpenPicker={() => setIsPicking(true)}
              />
            )}
            <EventOptions event={event} chat={chat} onExport={clipExport.start} onClose={onClose} />
          </>
        )}
      </Sheet>
      <ClipExportSheet {...clipExport} />
    </>
  );
}

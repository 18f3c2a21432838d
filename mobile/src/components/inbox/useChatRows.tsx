import { useCallback, useState } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import type { InboxEntry } from '../../state/chats/inboxEntry';
import { Sheet } from '../common/sheets/Sheet';
import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';

/** Returns the props of a list of chats, and the one menu that its rows share. */
export function useChatRows(entries: readonly InboxEntry[]) {
  const { hapticsService } = useServices();
  const currentTime = useCurrentTime();
  const [menuChatId, setMenuChatId] = useState<string | null>(null);
  const menuEntry = entries.find(({ chat }) => chat.id === menuChatId);
  const closeMenu = () => setMenuChatId(null);
  const openMenu = useCallback(
    (conversationId: string) => {
      hapticsService.playHaptic('light');
      setMenuChatId(conversationId);
    },
    [hapticsService],
  );

  return {
    listProps: {
      keyExtractor: ({ chat }: InboxEntry) => chat.id,
      renderItem: ({ item }: { item: InboxEntry }) => (
        <ChatRow entry={item} currentTime={currentTime} onOpenMenu={openMenu} />
      ),
    },
    menu: (
      <Sheet isOpen={menuEntry !== undefined} onClose={closeMenu} accessibilityLabel="Chat options">
        {menuEntry && <ChatMenu entry={menuEntry} onClose={closeMenu} />}
      </Sheet>
    ),
  };
}

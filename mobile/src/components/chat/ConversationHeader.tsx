import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import { memo, useState } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Chat } from '../../state/chats/chat';
import { getMoodText } from '../../text/moodText';
import { IconButton } from '../common/controls/IconButton';
import { ProfileSheet } from '../friends/ProfileSheet';
import { ChatHeader } from './ChatHeader';

interface ConversationHeaderProps {
  chat: Chat;
  isPartnerTyping: boolean;
}

export const ConversationHeader = memo(function ConversationHeader({
  chat,
  isPartnerTyping,
}: ConversationHeaderProps) {
  const navigation = useAppNavigation();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const isPartnerDeleted = chat.closedReason === 'account_deleted';
  const openProfile = isPartnerDeleted ? undefined : () => setIsProfileOpen(true);

  return (
    <ChatHeader
      partner={chat.partner}
      subtitle={isPartnerTyping ? 'Typing…' : getMoodText(chat.partner.mood)}
      onOpenProfile={openProfile}
    >
      <IconButton
        icon={Search}
        accessibilityLabel="Search this chat"
        onPress={() => navigation.navigate('ChatSearch', { conversationId: chat.id })}
      />
      {chat.status === 'active' && (
        <IconButton
          icon={Gift}
          accessibilityLabel="Inventory"
          onPress={() => navigation.navigate('Inventory', { conversationId: chat.id })}
        />
      )}
      {openProfile && (
        <IconButton
          icon={chat.isMatch ? Shield : Ellipsis}
          accessibilityLabel="Chat options"
          onPress={openProfile}
        />
      )}
      <ProfileSheet
        userId={chat.partnerId}
        profile={chat.partner}
        isOpen={isProfileOpen}
        onClose={() => setIsProfileOpen(false)}
        isInChat
      />
    </ChatHeader>
  );
});

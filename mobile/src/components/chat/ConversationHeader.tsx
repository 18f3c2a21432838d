import { MILESTONE_DAY_COUNTS } from '@poppet/animation/content/milestones/milestoneClip';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import { memo, useState } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Chat } from '../../state/chats/chat';
import { selectDaysTogether } from '../../state/chats/chatSelectors';
import { selectRelationship } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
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
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const isFriend = useAppSelector(state => selectRelationship(state, chat.partnerId) === 'friend');
  const dayCount = useAppSelector(state => (isFriend ? selectDaysTogether(state, chat.id) : 0));
  // The mood is omitted at a milestone, so that the subtitle has space for "N days together".
  const moodText = MILESTONE_DAY_COUNTS.includes(dayCount)
    ? undefined
    : getMoodText(chat.partner.mood);
  const openOptions = () => setIsOptionsSheetOpen(true);
  const openFriendProfile = () => navigation.navigate('FriendProfile', { userId: chat.partnerId });

  return (
    <ChatHeader
      partner={chat.partner}
      subtitle={isPartnerTyping ? 'Typing…' : moodText}
      dayCount={dayCount}
      onOpenProfile={isFriend ? openFriendProfile : openOptions}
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
      <IconButton
        icon={chat.isMatch ? Shield : Ellipsis}
        accessibilityLabel="Chat options"
        onPress={openOptions}
      />
      <ProfileSheet
        userId={chat.partnerId}
        profile={chat.partner}
        isOpen={isOptionsSheetOpen}
        onClose={() => setIsOptionsSheetOpen(false)}
        onOpenProfile={openFriendProfile}
      />
    </ChatHeader>
  );
});

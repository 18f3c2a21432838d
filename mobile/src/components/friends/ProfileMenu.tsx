import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { Chat } from '../../state/chats/chat';
import type { Relationship } from '../../state/friends/friendSelectors';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { MuteRow } from './MuteRows';
import type { ProfileAction } from './profileActions';

interface ProfileMenuProps {
  /** Undefined if the two users have no conversation. */
  chat: Chat | undefined;
  relationship: Relationship;
  onSelectAction: (action: ProfileAction) => void;
  onClose: () => void;
}

export function ProfileMenu({ chat, relationship, onSelectAction, onClose }: ProfileMenuProps) {
  const isChatActive = chat?.status === 'active';

  return (
    <MenuGroup>
      {isChatActive && (
        <MuteRow
          conversationId={chat.id}
          onChooseDuration={() => onSelectAction('mute')}
          onClose={onClose}
        />
      )}
      {relationship === 'friend' && (
        <Row icon={UserMinus} title="Remove friend" onPress={() => onSelectAction('remove')} />
      )}
      {isChatActive && chat.isMatch && (
        <Row icon={DoorOpen} title="Leave chat" onPress={() => onSelectAction('leave')} />
      )}
      {relationship !== 'blocked' && (
        <Row icon={Ban} title="Block" isDestructive onPress={() => onSelectAction('block')} />
      )}
      <Row icon={Flag} title="Report" isDestructive onPress={() => onSelectAction('report')} />
    </MenuGroup>
  );
}

import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useToast } from '../../hooks/useToast';
import type { Chat } from '../../state/chats/chat';
import type { Relationship } from '../../state/friends/friendSelectors';
import { useAppDispatch } from '../../state/hooks';
import { setChatMuted } from '../../state/user/userThunks';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { ToggleRow } from '../common/rows/ToggleRow';
import type { ProfileAction } from './profileActions';

interface ProfileMenuProps {
  /** Undefined if the two users have no conversation. */
  chat: Chat | undefined;
  relationship: Relationship;
  onSelectAction: (action: ProfileAction) => void;
}

export function ProfileMenu({ chat, relationship, onSelectAction }: ProfileMenuProps) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isChatActive = chat?.status === 'active';

  return (
    <MenuGroup>
      {isChatActive && (
        <ToggleRow
          icon={BellOff}
          title="Mute"
          isOn={chat.isMuted}
          onChange={isMuted => dispatch(setChatMuted(chat.id, isMuted)).catch(showError)}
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

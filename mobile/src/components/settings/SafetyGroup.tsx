import Ban from 'lucide-react-native/icons/ban';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectBlocks } from '../../state/friends/blockSelectors';
import { useAppSelector } from '../../state/hooks';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { AppText } from '../common/typography/AppText';
import { PrivateOnlyRow } from './PrivateOnlyRow';

export function SafetyGroup() {
  const navigation = useAppNavigation();
  const blockCount = useAppSelector(selectBlocks).length;

  return (
    <MenuGroup
      title="Safety"
      footnote="With Private Chats Only on, you chat with friends and are never matched with strangers."
    >
      <PrivateOnlyRow />
      <Row
        isLink
        icon={Ban}
        title="Blocked users"
        trailing={blockCount > 0 && <AppText color="textSecondary">{blockCount}</AppText>}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </MenuGroup>
  );
}

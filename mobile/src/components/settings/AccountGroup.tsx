import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectAuthUser } from '../../state/session/sessionSlice';
import { selectOwnDisplayName, selectOwnEmail } from '../../state/user/userSelectors';
import { Tag } from '../common/indicators/Tag';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';

export function AccountGroup() {
  const navigation = useAppNavigation();
  const displayName = useAppSelector(selectOwnDisplayName);
  const email = useAppSelector(selectOwnEmail);
  const isUnverified = useAppSelector(selectAuthUser)?.isEmailVerified === false;

  return (
    <MenuGroup title="Account">
      <Row
        isLink
        icon={UserRound}
        title="Display name"
        subtitle={displayName}
        onPress={() => navigation.navigate('EditDisplayName')}
      />
      <Row
        isLink
        icon={Mail}
        title="E-mail"
        subtitle={email}
        trailing={isUnverified && <Tag label="Verify" />}
        onPress={() => navigation.navigate('EditEmail')}
      />
      <Row
        isLink
        icon={KeyRound}
        title="Password"
        onPress={() => navigation.navigate('EditPassword')}
      />
    </MenuGroup>
  );
}

import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { SupportRow } from './SupportRow';

export function AboutGroup() {
  const navigation = useAppNavigation();

  return (
    <MenuGroup title="About">
      <Row
        isLink
        icon={HeartHandshake}
        title="Community rules"
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <Row
        isLink
        icon={ShieldCheck}
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        isLink
        icon={ScrollText}
        title="Licenses"
        onPress={() => navigation.navigate('Licenses')}
      />
      <SupportRow />
    </MenuGroup>
  );
}

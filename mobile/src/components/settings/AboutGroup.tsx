import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { LinkRow } from '../common/rows/LinkRow';
import { MenuGroup } from '../common/rows/MenuGroup';
import { SupportRow } from './SupportRow';

export function AboutGroup() {
  const navigation = useAppNavigation();

  return (
    <MenuGroup title="About">
      <LinkRow
        icon={HeartHandshake}
        title="Community rules"
        onPress={() => navigation.navigate('CommunityRules')}
      />
      <LinkRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
      <LinkRow icon={ScrollText} title="Licenses" onPress={() => navigation.navigate('Licenses')} />
      <SupportRow />
    </MenuGroup>
  );
}

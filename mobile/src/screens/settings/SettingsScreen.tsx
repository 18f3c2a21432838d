import Trash from 'lucide-react-native/icons/trash';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { MenuGroup } from '../../components/common/rows/MenuGroup';
import { Row } from '../../components/common/rows/Row';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { DelayedMount } from '../../components/deferred/DelayedMount';
import { AboutGroup } from '../../components/settings/AboutGroup';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { AvatarCard } from '../../components/settings/AvatarCard';
import { NotificationsGroup } from '../../components/settings/NotificationsGroup';
import { PrivacyGroup } from '../../components/settings/PrivacyGroup';
import { SafetyGroup } from '../../components/settings/SafetyGroup';
import { ScrollPage } from '../../components/settings/ScrollPage';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { SoundGroup } from '../../components/settings/SoundGroup';
import { useAppNavigation } from '../../routing/useAppNavigation';

export function SettingsScreen() {
  const navigation = useAppNavigation();

  return (
    <Screen>
      <Header title="Settings" />
      <ConnectionPill />
      <ScrollPage>
        <AvatarCard />
        <AccountGroup />
        <DelayedMount>
          <SafetyGroup />
          <PrivacyGroup />
          <NotificationsGroup />
          <SoundGroup />
          <AboutGroup />
          <MenuGroup>
            <SignOutRow />
            <Row
              icon={Trash}
              title="Delete account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </MenuGroup>
        </DelayedMount>
      </ScrollPage>
    </Screen>
  );
}

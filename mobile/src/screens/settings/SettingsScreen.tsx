import Trash from 'lucide-react-native/icons/trash';
import { ConnectionPill } from '../../components/common/ConnectionPill';
import { Header } from '../../components/common/Header';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { AboutGroup } from '../../components/settings/AboutGroup';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { AvatarCard } from '../../components/settings/AvatarCard';
import { NotificationsGroup } from '../../components/settings/NotificationsGroup';
import { SafetyGroup } from '../../components/settings/SafetyGroup';
import { ScrollPage } from '../../components/settings/ScrollPage';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SettingsScreen() {
  const navigation = useAppNavigation();

  return (
    <Screen>
      <Header title="Settings" />
      <ConnectionPill />
      <ScrollPage>
        <AvatarCard />
        <AccountGroup />
        <SafetyGroup />
        <NotificationsGroup />
        <AboutGroup />
        <MenuGroup>
          <SignOutRow />
          <MenuRow
            icon={Trash}
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuGroup>
      </ScrollPage>
    </Screen>
  );
}

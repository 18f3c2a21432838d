import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../components/common/controls/Button';
import { IconButton } from '../../components/common/controls/IconButton';
import { SearchField } from '../../components/common/forms/SearchField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { InviteList } from '../../components/invite/InviteList';
import { InviteListHeader } from '../../components/invite/InviteListHeader';
import { useContacts } from '../../components/invite/useContacts';
import { NotificationPermissionGate } from '../../components/notifications/NotificationPermissionGate';
import { useBackButton } from '../../hooks/useBackButton';
import { usePermission } from '../../hooks/usePermission';

export function InviteScreen() {
  const permission = usePermission('contactsService');
  const contacts = useContacts(permission.status === 'granted' || permission.status === 'limited');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const closeSearch = () => setSearchText(null);
  useBackButton(useIsFocused() && isSearching, closeSearch);

  return (
    <Screen>
      <BackHeader title="Invite friends">
        {isSearching && <Button label="Done" variant="text" size="compact" onPress={closeSearch} />}
        {!isSearching && contacts.entries.length > 0 && (
          <IconButton
            icon={Search}
            variant="filled"
            accessibilityLabel="Search contacts"
            onPress={() => setSearchText('')}
          />
        )}
      </BackHeader>
      <ConnectionPill />
      {isSearching && (
        <SearchField
          accessibilityLabel="Search contacts"
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <InviteList
        entries={contacts.entries}
        searchText={searchText ?? ''}
        header={
          <InviteListHeader isHidden={isSearching} permission={permission} contacts={contacts} />
        }
      />
      <NotificationPermissionGate />
    </Screen>
  );
}

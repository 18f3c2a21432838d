import { MAX_EMAIL_LENGTH } from '@poppet/core';
import { useState } from 'react';
import { SearchField } from '../../components/common/forms/SearchField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { UserSearchResults } from '../../components/friends/UserSearchResults';
import { NotificationPermissionGate } from '../../components/notifications/NotificationPermissionGate';

export function AddFriendScreen() {
  const [typedText, setTypedText] = useState('');

  return (
    <Screen>
      <BackHeader title="Add friend" />
      <SearchField
        accessibilityLabel="Display name or e-mail"
        placeholder="Display name or e-mail"
        maxLength={MAX_EMAIL_LENGTH}
        autoFocus
        value={typedText}
        onChangeText={setTypedText}
      />
      <UserSearchResults typedText={typedText} />
      <NotificationPermissionGate />
    </Screen>
  );
}

import { MAX_EMAIL_LENGTH } from '@poppet/core';
import { useState } from 'react';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { UserSearchResults } from '../../components/friends/UserSearchResults';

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
    </Screen>
  );
}

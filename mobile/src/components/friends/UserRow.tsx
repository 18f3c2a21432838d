import type { LimitedProfile } from '@poppet/core';
import { memo, useState } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectRelationship } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { PersonRow } from '../common/rows/PersonRow';
import { ProfileSheet } from './ProfileSheet';
import { RelationshipControls } from './RelationshipControls';
import { REQUEST_TEXT } from './requestText';

interface UserRowProps {
  userId: string;
  profile: LimitedProfile;
  /** Defaults to the pending request, or else to the mood. */
  subtitle?: string;
}

/** A user with the buttons of the current relationship. A tap opens the profile. */
export const UserRow = memo(function UserRow({ userId, profile, subtitle }: UserRowProps) {
  const navigation = useAppNavigation();
  const relationship = useAppSelector(state => selectRelationship(state, userId));
  const [isProfileOpen, setIsProfileOpen] = useState(false);

  return (
    <>
      <PersonRow
        profile={profile}
        subtitle={subtitle ?? REQUEST_TEXT[relationship]}
        controls={<RelationshipControls userId={userId} displayName={profile.displayName} />}
        onPress={() =>
          relationship === 'friend'
            ? navigation.navigate('FriendProfile', { userId })
            : setIsProfileOpen(true)
        }
      />
      <ProfileSheet
        userId={userId}
        profile={profile}
        isOpen={isProfileOpen}
        onClose={() => setIsProfileOpen(false)}
      />
    </>
  );
});

import type { LimitedProfile } from '@poppet/core';
import { memo, useState } from 'react';
import { PersonRow } from '../common/PersonRow';
import { ProfileSheet } from './ProfileSheet';
import { RelationshipControls } from './RelationshipControls';

interface UserRowProps {
  userId: string;
  profile: LimitedProfile;
  /** Defaults to the mood. */
  subtitle?: string;
}

/** A user with the buttons of the current relationship. A tap opens the profile. */
export const UserRow = memo(function UserRow({ userId, profile, subtitle }: UserRowProps) {
  const [isProfileOpen, setIsProfileOpen] = useState(false);

  return (
    <>
      <PersonRow
        profile={profile}
        subtitle={subtitle}
        controls={<RelationshipControls userId={userId} displayName={profile.displayName} />}
        onPress={() => setIsProfileOpen(true)}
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

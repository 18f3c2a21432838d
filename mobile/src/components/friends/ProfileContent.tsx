import { getPairId, type LimitedProfile } from '@poppet/core';
import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import type { ProfileAction } from './profileActions';
import { ProfileConfirmation } from './ProfileConfirmation';
import { ProfileOverview } from './ProfileOverview';
import { ReportForm } from './ReportForm';

export interface ProfileContentProps {
  userId: string;
  profile: LimitedProfile;
  onClose: () => void;
  isInChat?: boolean;
}

/** Shows the confirmation of the selected action, or the profile while none is selected. */
export function ProfileContent({
  userId,
  profile,
  onClose,
  isInChat = false,
}: ProfileContentProps) {
  const { showSuccess } = useToast();
  const conversationId = getPairId(useAppSelector(selectUserId), userId);
  const [action, setAction] = useState<ProfileAction | null>(null);
  const person = { userId, profile, conversationId };

  function completeAction(successText: string) {
    showSuccess(successText);
    onClose();
  }

  if (action === null) {
    return <ProfileOverview person={person} isInChat={isInChat} onSelectAction={setAction} />;
  }

  const stepProps = { person, onComplete: completeAction, onCancel: () => setAction(null) };
  if (action === 'report') return <ReportForm {...stepProps} />;
  return <ProfileConfirmation action={action} {...stepProps} />;
}

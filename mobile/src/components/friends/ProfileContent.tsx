import { getPairId, type LimitedProfile } from '@poppet/core';
import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import { MuteDurations } from './MuteRows';
import type { ProfileAction } from './profileActions';
import { ProfileConfirmation } from './ProfileConfirmation';
import { ProfileOverview } from './ProfileOverview';
import { ReportForm } from './ReportForm';

export interface ProfileContentProps {
  userId: string;
  profile: LimitedProfile;
  onClose: () => void;
  /** Opens the profile screen of a friend. Without it, the sheet has no link to that screen. */
  onOpenProfile?: () => void;
}

/** Shows the confirmation of the selected action, or the profile while none is selected. */
export function ProfileContent({ userId, profile, onClose, onOpenProfile }: ProfileContentProps) {
  const { showSuccess } = useToast();
  const conversationId = getPairId(useAppSelector(selectUserId), userId);
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const [action, setAction] = useState<ProfileAction | null>(null);
  const person = { userId, profile, conversationId };

  function completeAction(successText: string) {
    showSuccess(successText);
    onClose();
  }

  if (action === null) {
    return (
      <ProfileOverview
        person={person}
        onOpenProfile={onOpenProfile}
        onSelectAction={setAction}
        onClose={onClose}
      />
    );
  }

  const stepProps = { person, onComplete: completeAction, onCancel: () => setAction(null) };
  if (action === 'mute')
    return chat && <MuteDurations chat={chat} onCancel={stepProps.onCancel} onClose={onClose} />;
  if (action === 'report') return <ReportForm {...stepProps} />;
  return <ProfileConfirmation action={action} {...stepProps} />;
}

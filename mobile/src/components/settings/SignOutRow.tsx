import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSignOutTask } from '../../hooks/useSignOutTask';
import { selectDraftCount } from '../../state/composer/draftsSlice';
import { selectVoiceDraftCount } from '../../state/composer/voiceDraftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectUnsentCount } from '../../state/outbox/outboxSelectors';
import { colors } from '../../theme/tokens';
import { Row } from '../common/rows/Row';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

function describeUnsent(messageCount: number, draftCount: number): string {
  const [count, noun] = messageCount > 0 ? [messageCount, 'message'] : [draftCount, 'draft'];
  return count === 1 ? `1 ${noun} hasn't been sent` : `${count} ${noun}s haven't been sent`;
}

export function SignOutRow() {
  const unsentCount = useAppSelector(selectUnsentCount);
  const draftCount = useAppSelector(selectDraftCount) + useAppSelector(selectVoiceDraftCount);
  const hasUnsent = unsentCount + draftCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutTask = useSignOutTask();
  // The outbox can become empty while the sheet is open.
  if (isConfirming && !hasUnsent) setIsConfirming(false);

  return (
    <>
      <Row
        icon={LogOut}
        title="Sign out"
        trailing={signOutTask.isRunning && <ActivityIndicator color={colors.textSecondary} />}
        onPress={hasUnsent ? () => setIsConfirming(true) : signOutTask.run}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={describeUnsent(unsentCount, draftCount)}
        message={`Signing out deletes unsent messages${draftCount > 0 ? ' and drafts' : ''}.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        isBusy={signOutTask.isRunning}
        onConfirm={signOutTask.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

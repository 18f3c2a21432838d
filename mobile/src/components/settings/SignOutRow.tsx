import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSignOutTask } from '../../hooks/useSignOutTask';
import { useAppSelector } from '../../state/hooks';
import { selectUnsentCount } from '../../state/outbox/outboxSelectors';
import { colors } from '../../theme/tokens';
import { Row } from '../common/rows/Row';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

export function SignOutRow() {
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutTask = useSignOutTask();
  // The outbox keeps sending while the sheet is open.
  if (isConfirming && unsentCount === 0) setIsConfirming(false);

  return (
    <>
      <Row
        icon={LogOut}
        title="Sign out"
        trailing={signOutTask.isRunning && <ActivityIndicator color={colors.textSecondary} />}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOutTask.run}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={
          unsentCount === 1
            ? "1 message hasn't been sent"
            : `${unsentCount} messages haven't been sent`
        }
        message="Signing out deletes unsent messages."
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

import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSignOutTask } from '../../hooks/useSignOutTask';
import { IconButton } from '../common/controls/IconButton';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

export function SetupSignOutButton() {
  const signOutTask = useSignOutTask();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={LogOut}
        accessibilityLabel="Sign out"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Sign out?"
        message="You can make your avatar when you sign in again."
        confirmLabel="Sign out"
        isBusy={signOutTask.isRunning}
        onConfirm={signOutTask.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

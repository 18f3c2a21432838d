import type { PermissionName } from '../phoneState';
import { SystemDialog } from './SystemDialog';

const PROMPT_TITLES: Record<PermissionName, string> = {
  notifications: '“Poppet” Would Like to Send You Notifications',
  contacts: '“Poppet” Would Like to Access Your Contacts',
  photos: '“Poppet” Would Like to Access Your Photos',
  camera: '“Poppet” Would Like to Access the Camera',
  microphone: '“Poppet” Would Like to Access the Microphone',
};

interface PermissionPromptProps {
  permissionName: PermissionName;
  onClose: (isAllowed: boolean) => void;
}

export function PermissionPrompt({ permissionName, onClose }: PermissionPromptProps) {
  const title = PROMPT_TITLES[permissionName];

  return (
    <SystemDialog variant="alert" label={title} onCancel={() => onClose(false)}>
      <h2>{title}</h2>
      <footer>
        <button onClick={() => onClose(false)}>Don't Allow</button>
        <button onClick={() => onClose(true)}>Allow</button>
      </footer>
    </SystemDialog>
  );
}

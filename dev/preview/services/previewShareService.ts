import type { ShareService } from '@poppet/mobile/src/services/deviceServices';
import { showDialog, type SharedContent } from '../phoneState';

function showShareSheet(content: SharedContent): Promise<void> {
  return showDialog(onClose => ({ type: 'share', content, onClose }));
}

export const previewShareService: ShareService = {
  shareImage: uri => showShareSheet({ type: 'image', uri }),
  shareLink: ({ message, url }) => showShareSheet({ type: 'text', text: `${message} ${url}` }),
  composeTextMessage: (phoneNumber, message) =>
    showShareSheet({ type: 'text', text: `Text message to ${phoneNumber}: ${message}` }),
};

import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import Share from 'react-native-share';
import type { ShareService } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { exportImage } from './exportImage';

export function createNativeShareService(errorReporter: ErrorReporter): ShareService {
  return {
    async shareImage(imageUri) {
      const { uri, mime } = await exportImage(imageUri, errorReporter);
      await Share.open({ url: uri, type: mime, failOnCancel: false });
    },

    async shareLink({ message, url }) {
      await Share.open({ message, url, failOnCancel: false });
    },

    async composeTextMessage(phoneNumber, message) {
      // A tablet can have no app for text messages.
      if (await isAvailableAsync()) await sendSMSAsync(phoneNumber, message);
      else await Share.open({ message, failOnCancel: false });
    },
  };
}

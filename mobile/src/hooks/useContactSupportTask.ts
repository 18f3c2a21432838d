import { Linking } from 'react-native';
import { useServices } from './useServices';
import { useTask } from './useTask';
import { useToast } from './useToast';

export function useContactSupportTask() {
  const { supportEmail } = useServices().links;
  const { showErrorText } = useToast();

  return useTask(
    () => Linking.openURL(`mailto:${supportEmail}`),
    () => showErrorText(`This phone has no mail app. Write to ${supportEmail}`),
  );
}

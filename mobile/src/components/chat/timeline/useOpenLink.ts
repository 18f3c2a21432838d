import { Linking } from 'react-native';
import { useToast } from '../../../hooks/useToast';

export function useOpenLink(): (url: string) => void {
  const { showErrorText } = useToast();

  return url => {
    Linking.openURL(url).catch(() => showErrorText("Couldn't open that link."));
  };
}

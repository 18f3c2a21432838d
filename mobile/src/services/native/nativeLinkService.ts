import { Linking } from 'react-native';
import type { LinkService } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';

export function createNativeLinkService(errorReporter: ErrorReporter): LinkService {
  return {
    onOpen(listener) {
      Linking.getInitialURL().then(
        url => url && listener(url),
        (error: unknown) => errorReporter.reportError('getInitialURL', error),
      );
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}

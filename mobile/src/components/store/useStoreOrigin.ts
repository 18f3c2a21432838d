import { useState } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';

/** The screen under the Store, where a purchased item is used. */
export type StoreOrigin =
  | { type: 'tabs' }
  | { type: 'chat'; conversationId: string }
  | { type: 'editor'; routeName: 'Closet' | 'AvatarSetup' };

export function useStoreOrigin(): StoreOrigin {
  const navigation = useAppNavigation();

  const [origin] = useState((): StoreOrigin => {
    for (const { name, params } of [...navigation.getState().routes].reverse()) {
      if (name === 'Closet' || name === 'AvatarSetup') return { type: 'editor', routeName: name };
      if (name === 'Chat' && params && 'conversationId' in params) {
        return { type: 'chat', conversationId: params.conversationId };
      }
    }
    return { type: 'tabs' };
  });
  return origin;
}

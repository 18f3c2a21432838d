import { useDeferredValue } from 'react';
import { StoreBody } from '../../components/store/StoreBody';
import { useAppNavigation } from '../../routing/useAppNavigation';

/** The tab mounts with Chats, and renders its controls in the background before its first visit. */
export function StoreScreen() {
  const hasBody = useDeferredValue(true, useAppNavigation().isFocused());
  return hasBody && <StoreBody origin={{ type: 'tabs' }} initialKind="action" />;
}

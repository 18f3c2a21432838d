import { StoreBody } from '../../components/store/StoreBody';
import { useStoreOrigin } from '../../components/store/useStoreOrigin';
import type { ScreenProps } from '../../routing/routes';

export function StoreOverlayScreen({ route }: ScreenProps<'StoreOverlay'>) {
  const { kind, itemId, unsavedAvatar } = route.params;
  const origin = useStoreOrigin();

  return (
    <StoreBody
      origin={origin}
      initialKind={kind}
      initialItemId={itemId}
      unsavedAvatar={unsavedAvatar}
    />
  );
}

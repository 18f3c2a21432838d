import { createRandomAvatar } from '@poppet/animation/content/closet/createRandomAvatar';
import { AvatarEditor } from '../../components/closet/AvatarEditor';
import { SaveAvatarButton } from '../../components/closet/SaveAvatarButton';
import { SaveLock } from '../../components/closet/SaveLock';
import { SetupSignOutButton } from '../../components/closet/SetupSignOutButton';
import { useAvatarEditor } from '../../components/closet/useAvatarEditor';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import type { ScreenProps } from '../../routing/routes';

/** The navigator replaces this screen when the user document has an avatar. */
export function AvatarSetupScreen({ route }: ScreenProps<'AvatarSetup'>) {
  const editor = useAvatarEditor(createRandomAvatar, route.params);

  return (
    <Screen>
      <Header title="Make your avatar" titleVariant="heading">
        <SetupSignOutButton />
        <SaveAvatarButton editor={editor} />
      </Header>
      <SaveLock isLocked={editor.saveStatus !== 'unsaved'}>
        <AvatarEditor editor={editor} />
      </SaveLock>
    </Screen>
  );
}

import { DEFAULT_AVATAR, type Avatar } from '@poppet/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { AvatarEditor } from '../../components/closet/AvatarEditor';
import { SaveAvatarButton } from '../../components/closet/SaveAvatarButton';
import { SaveLock } from '../../components/closet/SaveLock';
import { SetupSignOutButton } from '../../components/closet/SetupSignOutButton';
import { StarterGrid } from '../../components/closet/StarterGrid';
import { useAvatarEditor } from '../../components/closet/useAvatarEditor';
import { IconButton } from '../../components/common/controls/IconButton';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { ScreenProps } from '../../routing/routes';

/** The navigator replaces this screen when the user document has an avatar. */
export function AvatarSetupScreen({ route }: ScreenProps<'AvatarSetup'>) {
  const editor = useAvatarEditor(DEFAULT_AVATAR, route.params);
  const [step, setStep] = useState<'choosing' | 'editing'>('choosing');
  const isLocked = editor.saveStatus !== 'unsaved';
  const isActive = useIsScreenActive();
  useBackButton(isActive && step === 'editing' && !isLocked, () => setStep('choosing'));

  function startEditing(avatar: Avatar) {
    editor.dispatch({ type: 'starterSelected', avatar });
    setStep('editing');
  }

  if (step === 'choosing') {
    return (
      <Screen>
        <Header title="Which is closest?">
          <SetupSignOutButton />
        </Header>
        <StarterGrid onSelect={startEditing} />
      </Screen>
    );
  }

  const backButton = (
    <IconButton
      icon={ArrowLeft}
      accessibilityLabel="Back"
      isDisabled={isLocked}
      onPress={() => setStep('choosing')}
    />
  );
  return (
    <Screen>
      <Header title="Make your avatar" titleVariant="heading" leading={backButton}>
        <SaveAvatarButton {...editor} />
      </Header>
      <SaveLock isLocked={isLocked}>
        <AvatarEditor editor={editor} />
      </SaveLock>
    </Screen>
  );
}

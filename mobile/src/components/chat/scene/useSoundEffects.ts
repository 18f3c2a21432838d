import { SOUND_ASSETS } from '@poppet/animation/content/sounds/soundAssets';
import type { SoundName } from '@poppet/animation/engine/clips/format/sounds';
import { useCallback } from 'react';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../state/hooks';
import { selectHasSoundEffects } from '../../../state/user/preferencesSlice';

/** Returns a function that plays a sound effect, unless Settings has turned them off. */
export function useSoundEffects() {
  const { audioService, errorReporter } = useServices();
  const hasSoundEffects = useAppSelector(selectHasSoundEffects);

  return useCallback(
    (name: SoundName) => {
      if (!hasSoundEffects) return;
      audioService
        .playEffect(SOUND_ASSETS[name])
        .catch((error: unknown) => errorReporter.reportError('playEffect', error));
    },
    [audioService, errorReporter, hasSoundEffects],
  );
}

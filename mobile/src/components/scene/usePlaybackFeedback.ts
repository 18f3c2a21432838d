import type { Playback } from '@poppet/animation/content/playback/scenePlayer';
import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import type { SoundName } from '@poppet/animation/engine/clips/format/sounds';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Announces `playback` to screen readers and reports each of its haptics and sounds on time. */
export function usePlaybackFeedback(
  playback: Playback | null,
  onHaptic?: (type: HapticType) => void,
  onSound?: (name: SoundName) => void,
) {
  const reportHaptic = useLatestCallback((type: HapticType) => onHaptic?.(type));
  const reportSound = useLatestCallback((name: SoundName) => onSound?.(name));

  useEffect(() => {
    if (playback === null) return;
    const { sentence } = playback.request;
    if (sentence !== '') AccessibilityInfo.announceForAccessibility(sentence);
    const { haptics = [], sounds = [] } = playback.clip;
    const timeoutIds = [
      ...haptics.map(({ atMs, type }) => setTimeout(() => reportHaptic(type), atMs)),
      ...sounds.map(({ atMs, name }) => setTimeout(() => reportSound(name), atMs)),
    ];
    return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  }, [playback, reportHaptic, reportSound]);
}

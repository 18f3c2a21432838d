import type { Playback } from '@poppet/animation/content/playback/scenePlayer';
import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `playback` to screen readers and reports each of its haptic requests on time. */
export function usePlaybackFeedback(
  playback: Playback | null,
  onHaptic?: (type: HapticType) => void,
) {
  const reportHaptic = useEffectEvent((type: HapticType) => onHaptic?.(type));

  useEffect(() => {
    if (playback === null) return;
    const { sentence } = playback.request;
    if (sentence !== '') AccessibilityInfo.announceForAccessibility(sentence);
    const { haptics = [] } = playback.clip;
    const timeoutIds = haptics.map(({ atMs, type }) => setTimeout(() => reportHaptic(type), atMs));
    return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  }, [playback]);
}

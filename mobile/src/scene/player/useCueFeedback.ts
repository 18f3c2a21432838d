import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { HapticType } from '../../services/deviceServices';
import type { Playback } from './scenePlayer';

/** Announces `playback` to screen readers and reports each of its haptic cues on time. */
export function useCueFeedback(playback: Playback | null, onHaptic?: (type: HapticType) => void) {
  const reportHaptic = useEffectEvent((type: HapticType) => onHaptic?.(type));

  useEffect(() => {
    if (playback === null) return;
    const { sentence } = playback.cue;
    if (sentence !== '') AccessibilityInfo.announceForAccessibility(sentence);
    const { haptics = [] } = playback.clip;
    const timeoutIds = haptics.map(({ atMs, type }) => setTimeout(() => reportHaptic(type), atMs));
    return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  }, [playback]);
}

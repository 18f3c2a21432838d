import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { SceneLabel } from './SceneLabel';

interface PlaceLabelProps {
  name: string;
  isNight: boolean;
  player: ScenePlayer;
}

/** Hidden while the partner speaks, because the speech bubble needs the same corner. */
export function PlaceLabel({ name, isNight, player }: PlaceLabelProps) {
  const speech = useSyncExternalStore(player.subscribe, () => player.getState().speech.partner);
  // On one line, a name of two words would cover the effect of the partner's mood.
  const text = name.replace(' ', '\n');
  return (
    speech === null && (
      <SceneLabel icon={isNight ? Moon : MapPin} text={text} style={styles.label} />
    )
  );
}

const styles = StyleSheet.create({
  label: { top: 10, left: 10 },
});

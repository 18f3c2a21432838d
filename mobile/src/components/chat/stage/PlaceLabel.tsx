import MapPin from 'lucide-react-native/icons/map-pin';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { ScenePlayer } from '../../../scene/player/scenePlayer';
import { StageLabel } from './StageLabel';

/** Hidden while the partner speaks, because the speech bubble needs the same corner. */
export function PlaceLabel({ text, player }: { text: string; player: ScenePlayer }) {
  const speech = useSyncExternalStore(player.subscribe, () => player.getState().speech.partner);
  return speech === null && <StageLabel icon={MapPin} text={text} style={styles.label} />;
}

const styles = StyleSheet.create({
  label: { top: 10, left: 10 },
});

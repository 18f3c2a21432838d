import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { Pressable, StyleSheet } from 'react-native';
import { useCurrentPlayback } from '../../scene/useScenePlayer';
import type { InputPanel } from '../useInputPanel';
import { SceneLabel } from './SceneLabel';

interface SceneTapTargetProps {
  player: ScenePlayer;
  inputPanel: InputPanel;
}

/** A tap on the scene skips the current animation or, without one, closes the open input. */
export function SceneTapTarget({ player, inputPanel }: SceneTapTargetProps) {
  const request = useCurrentPlayback(player);

  if (request === null) {
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputPanel.show('none')}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const hasHint =
    request.from === 'partner' && request.type !== 'speech' && !inputPanel.isSceneCollapsed;
  return (
    <Pressable
      role="button"
      aria-label="Skip animation"
      onPress={player.skip}
      style={StyleSheet.absoluteFill}
    >
      {hasHint && <SceneLabel icon={SkipForward} text="Skip" style={styles.hint} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hint: { left: 10, bottom: 10 },
});

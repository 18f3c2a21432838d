import SkipForward from 'lucide-react-native/icons/skip-forward';
import { Pressable, StyleSheet } from 'react-native';
import type { ScenePlayer } from '../../../scene/player/scenePlayer';
import { useCurrentCue } from '../../../scene/player/useScenePlayer';
import type { InputPanel } from '../useInputPanel';
import { StageLabel } from './StageLabel';

interface StageTapTargetProps {
  player: ScenePlayer;
  inputPanel: InputPanel;
}

/** A tap on the scene skips the current animation or, without one, closes the open input. */
export function StageTapTarget({ player, inputPanel }: StageTapTargetProps) {
  const cue = useCurrentCue(player);

  if (cue === null) {
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputPanel.show('none')}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const hasHint = cue.from === 'partner' && cue.type !== 'speech' && !inputPanel.isSceneCollapsed;
  return (
    <Pressable
      role="button"
      aria-label="Skip animation"
      onPress={player.skip}
      style={StyleSheet.absoluteFill}
    >
      {hasHint && <StageLabel icon={SkipForward} text="Skip" style={styles.hint} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  hint: { left: 10, bottom: 10 },
});

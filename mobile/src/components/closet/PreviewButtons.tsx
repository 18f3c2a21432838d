import { createRandomAvatar } from '@poppet/animation/content/closet/createRandomAvatar';
import Dices from 'lucide-react-native/icons/dices';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/controls/IconButton';
import type { EditorAction, EditorState } from './editorState';

interface PreviewButtonsProps extends Pick<EditorState, 'avatar' | 'undoStack'> {
  onEdit: (action: EditorAction) => void;
}

/** Undo and Shuffle, in the corner of the preview. */
export const PreviewButtons = memo(function PreviewButtons({
  avatar,
  undoStack,
  onEdit,
}: PreviewButtonsProps) {
  function shuffleAvatar() {
    const randomAvatar = createRandomAvatar(Math.random, [...undoStack, avatar]);
    onEdit({ type: 'replaced', avatar: randomAvatar });
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Undo2}
        accessibilityLabel="Undo"
        variant="overlay"
        isDisabled={undoStack.length === 0}
        onPress={() => onEdit({ type: 'undone' })}
      />
      <IconButton
        icon={Dices}
        accessibilityLabel="Shuffle"
        variant="overlay"
        onPress={shuffleAvatar}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.xs },
});

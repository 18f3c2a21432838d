import { createRandomAvatar } from '@poppet/animation/content/closet/createRandomAvatar';
import Dices from 'lucide-react-native/icons/dices';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/controls/IconButton';
import { ConnectionPill } from '../common/states/ConnectionPill';
import { ClosetOptions } from './ClosetOptions';
import { ClosetPreview } from './ClosetPreview';
import { getPreviewSlot } from './closetTabs';
import type { EditorAction } from './editorState';
import { PanelTabs } from './PanelTabs';
import type { Editor } from './useAvatarEditor';

/** The status bar, the header, the tabs and the colors. The preview and the grid share the rest. */
const CONTROLS_HEIGHT = 272;

export function AvatarEditor({ editor }: { editor: Editor }) {
  const { avatar, panelId, reaction, undoStack, dispatch } = editor;
  const { hapticsService } = useServices();
  const isActive = useIsScreenActive();
  const previewHeight = Math.round((useWindowDimensions().height - CONTROLS_HEIGHT) / 2);

  const editAvatar = useCallback(
    (action: EditorAction) => {
      hapticsService.playHaptic('selection');
      dispatch(action);
    },
    [dispatch, hapticsService],
  );

  function shuffleAvatar() {
    const randomAvatar = createRandomAvatar(Math.random, [...undoStack, avatar]);
    editAvatar({ type: 'replaced', avatar: randomAvatar });
  }

  return (
    <>
      <ConnectionPill />
      <View style={styles.preview}>
        <ClosetPreview
          avatar={avatar}
          slot={getPreviewSlot(panelId)}
          reaction={reaction}
          height={previewHeight}
          isActive={isActive}
        >
          <View style={styles.previewButtons}>
            <IconButton
              icon={Undo2}
              accessibilityLabel="Undo"
              variant="overlay"
              isDisabled={undoStack.length === 0}
              onPress={() => editAvatar({ type: 'undone' })}
            />
            <IconButton
              icon={Dices}
              accessibilityLabel="Shuffle"
              variant="overlay"
              onPress={shuffleAvatar}
            />
          </View>
        </ClosetPreview>
      </View>
      <PanelTabs
        panelId={panelId}
        onSelect={id => dispatch({ type: 'panelSelected', panelId: id })}
      />
      <ClosetOptions avatar={avatar} panelId={panelId} onEdit={editAvatar} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg },
  previewButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.xs },
});

import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { ConnectionPill } from '../common/states/ConnectionPill';
import { useNextCommitValue } from '../deferred/useNextCommitValue';
import { ClosetOptions } from './ClosetOptions';
import { ClosetPreview } from './ClosetPreview';
import { getPreviewSlot, type PanelId } from './closetTabs';
import type { EditorAction } from './editorState';
import { PanelTabs } from './PanelTabs';
import { PreviewButtons } from './PreviewButtons';
import type { Editor } from './useAvatarEditor';

/** The status bar, the header, the tabs and the colors. The preview and the grid share the rest. */
const CONTROLS_HEIGHT = 272;

export function AvatarEditor({ editor }: { editor: Editor }) {
  const { avatar, panelId, reaction, undoStack, dispatch } = editor;
  const { hapticsService } = useServices();
  const isActive = useIsScreenActive();
  const previewSlot = useNextCommitValue(getPreviewSlot(panelId));
  const previewHeight = Math.round((useWindowDimensions().height - CONTROLS_HEIGHT) / 2);

  const editAvatar = useCallback(
    (action: EditorAction) => {
      hapticsService.playHaptic('selection');
      dispatch(action);
    },
    [dispatch, hapticsService],
  );
  const selectPanel = useCallback(
    (id: PanelId) => dispatch({ type: 'panelSelected', panelId: id }),
    [dispatch],
  );

  return (
    <>
      <ConnectionPill />
      <View style={styles.preview}>
        <ClosetPreview
          avatar={avatar}
          slot={previewSlot}
          reaction={reaction}
          height={previewHeight}
          isActive={isActive}
        >
          <PreviewButtons avatar={avatar} undoStack={undoStack} onEdit={editAvatar} />
        </ClosetPreview>
      </View>
      <PanelTabs panelId={panelId} onSelect={selectPanel} />
      <ClosetOptions avatar={avatar} panelId={panelId} onEdit={editAvatar} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg },
});

import Dices from 'lucide-react-native/icons/dices';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createRandomAvatar } from '../../avatar/createRandomAvatar';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { ChipTabs } from '../common/ChipTabs';
import { ConnectionPill } from '../common/ConnectionPill';
import { IconButton } from '../common/IconButton';
import { ClosetOptions } from './ClosetOptions';
import { ClosetStage } from './ClosetStage';
import type { EditorAction } from './editorState';
import { SLOT_TABS } from './slotLabels';
import type { Editor } from './useAvatarEditor';

/** The status bar, the header, the tabs and the colors. The stage and the grid share the rest. */
const CONTROLS_HEIGHT = 224;

export function AvatarEditor({ editor }: { editor: Editor }) {
  const { avatar, slot, reaction, undoStack, dispatch } = editor;
  const { hapticsService } = useServices();
  const isActive = useIsScreenActive();
  const stageHeight = Math.round((useWindowDimensions().height - CONTROLS_HEIGHT) / 2);

  const editAvatar = useCallback(
    (action: EditorAction) => {
      hapticsService.playHaptic('selection');
      dispatch(action);
    },
    [dispatch, hapticsService],
  );

  function shuffleAvatar() {
    const randomAvatar = createRandomAvatar(Math.random, [...undoStack, avatar]);
    editAvatar({ type: 'shuffled', avatar: randomAvatar });
  }

  return (
    <>
      <ConnectionPill />
      <View style={styles.stage}>
        <ClosetStage
          avatar={avatar}
          slot={slot}
          reaction={reaction}
          height={stageHeight}
          isActive={isActive}
        >
          <View style={styles.stageButtons}>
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
        </ClosetStage>
      </View>
      <View style={styles.tabs}>
        <ChipTabs
          tabs={SLOT_TABS}
          selectedId={slot}
          onSelect={id => dispatch({ type: 'slotSelected', slot: id })}
        />
      </View>
      <ClosetOptions avatar={avatar} slot={slot} onEdit={editAvatar} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: spacing.lg },
  stageButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.xs },
  tabs: { paddingTop: 6 },
});

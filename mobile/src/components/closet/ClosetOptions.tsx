import type { Avatar, AvatarSlot } from '@poppet/core';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabPanels } from '../common/layout/TabPanels';
import { OwnershipBoundary } from '../common/states/OwnershipBoundary';
import { ClosetGrid } from './ClosetGrid';
import { ColorPicker } from './ColorPicker';
import type { EditorAction } from './editorState';
import { LockedItemBar } from './LockedItemBar';

interface ClosetOptionsProps {
  avatar: Avatar;
  slot: AvatarSlot;
  onEdit: (action: EditorAction) => void;
}

/** The colors and the items of `slot`. */
export function ClosetOptions({ avatar, slot, onEdit }: ClosetOptionsProps) {
  // The screen and its tabs respond first, and the tiles follow.
  const gridSlot = useDeferredValue<AvatarSlot | null>(slot, null);

  return (
    <>
      <View style={styles.colors}>
        <ColorPicker avatar={avatar} slot={gridSlot ?? slot} onEdit={onEdit} />
      </View>
      <OwnershipBoundary>
        {gridSlot && (
          <TabPanels selectedId={gridSlot}>
            <ClosetGrid avatar={avatar} slot={gridSlot} onEdit={onEdit} />
          </TabPanels>
        )}
        <LockedItemBar avatar={avatar} slot={slot} />
      </OwnershipBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  colors: { paddingBottom: 6 },
});

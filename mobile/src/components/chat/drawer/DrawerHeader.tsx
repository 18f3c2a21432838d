import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../../theme/tokens';
import { ChipTabs } from '../../common/ChipTabs';
import { IconButton } from '../../common/IconButton';
import type { DrawerKind } from './drawerItems';

const TABS = [
  { id: 'action', label: 'Actions' },
  { id: 'gift', label: 'Gifts' },
  { id: 'mood', label: 'Moods' },
  { id: 'place', label: 'Places' },
] as const;

export interface DrawerHeaderProps {
  kind: DrawerKind;
  dragGesture: PanGesture;
  onSelectKind: (kind: DrawerKind) => void;
  onClose: () => void;
}

export function DrawerHeader({ kind, dragGesture, onSelectKind, onClose }: DrawerHeaderProps) {
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <View style={styles.handle} />
        <View style={styles.row}>
          <View style={styles.tabs}>
            <ChipTabs tabs={TABS} selectedId={kind} onSelect={onSelectKind} />
          </View>
          <IconButton icon={ChevronDown} accessibilityLabel="Close drawer" onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
  row: { flexDirection: 'row', paddingRight: spacing.sm },
  tabs: { flex: 1 },
});

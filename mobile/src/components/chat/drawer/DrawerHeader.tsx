import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { spacing } from '../../../theme/tokens';
import { ChipTabs } from '../../common/controls/ChipTabs';
import { IconButton } from '../../common/controls/IconButton';
import { SheetHandle } from '../../common/sheets/SheetHandle';
import type { DrawerKind } from './drawerItems';

const TABS = [
  { id: 'action', label: 'Actions' },
  { id: 'gift', label: 'Gifts' },
  { id: 'mood', label: 'Moods' },
  { id: 'place', label: 'Places' },
] as const;

/** In a narrower window the button would hide the last tab. A drag or a tap on the scene closes. */
const MIN_WIDTH_WITH_CLOSE_BUTTON = 375;

export interface DrawerHeaderProps {
  kind: DrawerKind;
  dragGesture: PanGesture;
  onSelectKind: (kind: DrawerKind) => void;
  onClose: () => void;
}

export function DrawerHeader({ kind, dragGesture, onSelectKind, onClose }: DrawerHeaderProps) {
  const hasCloseButton = useWindowDimensions().width >= MIN_WIDTH_WITH_CLOSE_BUTTON;

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <SheetHandle />
        <View style={styles.row}>
          <View style={styles.tabs}>
            <ChipTabs
              tabs={TABS}
              selectedId={kind}
              isDense={!hasCloseButton}
              onSelect={onSelectKind}
            />
          </View>
          {hasCloseButton && (
            <IconButton
              icon={ChevronDown}
              accessibilityLabel="Close drawer"
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tabs: { flex: 1 },
  closeButton: { marginLeft: -spacing.sm, marginRight: spacing.sm },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { ChipTabs } from '../../common/ChipTabs';
import { IconButton } from '../../common/IconButton';
import { DrawerGrid, type DrawerGridProps } from './DrawerGrid';
import { createFilter } from './drawerItems';
import { DrawerToolbar } from './DrawerToolbar';

const TABS = [
  { id: 'action', label: 'Actions' },
  { id: 'gift', label: 'Gifts' },
  { id: 'mood', label: 'Moods' },
  { id: 'place', label: 'Places' },
] as const;

interface DrawerContentProps extends Omit<DrawerGridProps, 'filter' | 'giftTo'> {
  onClose: () => void;
}

export const DrawerContent = memo(function DrawerContent({
  onClose,
  ...gridProps
}: DrawerContentProps) {
  const { details } = gridProps;
  const [filter, setFilter] = useState(createFilter('action'));
  const [giftTo, setGiftTo] = useState(details.partnerId);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.tabs}>
          <ChipTabs
            tabs={TABS}
            selectedId={filter.kind}
            onSelect={kind => setFilter(createFilter(kind))}
          />
        </View>
        <IconButton icon={ChevronDown} accessibilityLabel="Close drawer" onPress={onClose} />
      </View>
      <DrawerToolbar
        details={details}
        filter={filter}
        giftTo={giftTo}
        onChangeFilter={setFilter}
        onChangeGiftTo={setGiftTo}
      />
      <DrawerGrid {...gridProps} filter={filter} giftTo={giftTo} />
    </>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingRight: spacing.sm },
  tabs: { flex: 1 },
});

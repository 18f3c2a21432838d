import { ACTION_GROUPS } from '@poppet/core';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import { sizes, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { IconButton } from '../../common/controls/IconButton';
import { SearchField } from '../../common/forms/SearchField';
import { AppText } from '../../common/typography/AppText';
import { createFilter, type DrawerFilter } from './drawerItems';
import { FilterChips } from './FilterChips';
import { AddNoteButton } from './GiftNote';

const GROUP_LABELS: Record<DrawerFilter['group'], string> = {
  all: 'All',
  affectionate: 'Love',
  playful: 'Playful',
  everyday: 'Everyday',
  celebratory: 'Celebrate',
  unfriendly: 'Mischief',
};
const GROUP_OPTIONS = (['all', ...ACTION_GROUPS] as const).map(id => ({
  id,
  label: GROUP_LABELS[id],
}));
const HINTS = {
  mood: 'Your mood shows in all your chats',
  place: 'The scene changes for both of you',
};

interface DrawerToolbarProps {
  chat: Chat;
  filter: DrawerFilter;
  giftTo: string;
  onChangeFilter: (filter: DrawerFilter) => void;
  onChangeGiftTo: (userId: string) => void;
  onAddNote: () => void;
}

export function DrawerToolbar({
  chat,
  filter,
  giftTo,
  onChangeFilter,
  onChangeGiftTo,
  onAddNote,
}: DrawerToolbarProps) {
  const { kind } = filter;
  const setSearchText = (searchText: string | null) =>
    onChangeFilter({ ...createFilter(kind), searchText });

  const recipients = [
    { id: chat.partnerId, label: `To: ${chat.partner.displayName}` },
    { id: chat.userId, label: 'To: me' },
  ];
  const recipientChips = kind === 'gift' && (
    <>
      <FilterChips options={recipients} selectedId={giftTo} onSelect={onChangeGiftTo} />
      <AddNoteButton onPress={onAddNote} />
    </>
  );

  if (filter.searchText !== null) {
    return (
      <>
        <View style={styles.toolbar}>
          <SearchField
            autoFocus
            accessibilityLabel={`Search ${kind}s`}
            placeholder={`Search ${kind}s`}
            value={filter.searchText}
            onChangeText={setSearchText}
            style={styles.searchField}
          />
          <Button
            label="Cancel"
            variant="text"
            size="compact"
            onPress={() => setSearchText(null)}
          />
        </View>
        {recipientChips && <View style={styles.toolbar}>{recipientChips}</View>}
      </>
    );
  }

  return (
    <View style={styles.toolbar}>
      {kind === 'action' && (
        <FilterChips
          options={GROUP_OPTIONS}
          selectedId={filter.group}
          onSelect={group => onChangeFilter({ ...filter, group })}
        />
      )}
      {recipientChips}
      {(kind === 'mood' || kind === 'place') && (
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {HINTS[kind]}
        </AppText>
      )}
      <IconButton
        icon={Search}
        accessibilityLabel={`Search ${kind}s`}
        onPress={() => setSearchText('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  searchField: { flex: 1, marginHorizontal: 0, marginBottom: spacing.xs, marginTop: spacing.xs },
  hint: { flex: 1, paddingLeft: spacing.xs },
});

import boxImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/controls/Button';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ScreenList } from '../../components/common/layout/ScreenList';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { EmptyState } from '../../components/common/states/EmptyState';
import { AppText } from '../../components/common/typography/AppText';
import { useChatRows } from '../../components/inbox/useChatRows';
import type { ScreenProps } from '../../routing/routes';
import { selectInboxEntries } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';

export function ArchivedChatsScreen({ navigation }: ScreenProps<'ArchivedChats'>) {
  const entries = useAppSelector(selectInboxEntries).filter(({ isArchived }) => isArchived);
  const { listProps, menu } = useChatRows(entries);

  return (
    <Screen>
      <BackHeader title="Archived" />
      <ConnectionPill />
      {entries.length > 0 ? (
        <ScreenList
          data={entries}
          {...listProps}
          ListFooterComponent={
            <AppText variant="secondary" color="textSecondary" align="center" style={styles.hint}>
              These chats stay here when a message arrives. Press and hold one to move it back.
            </AppText>
          }
        />
      ) : (
        <EmptyState
          heldImage={boxImage}
          title="Nothing archived"
          message="Press and hold a chat to tuck it away here."
        >
          <Button label="Back to Chats" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {menu}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
});

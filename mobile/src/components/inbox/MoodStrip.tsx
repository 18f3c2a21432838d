import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectFriends } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme/tokens';
import { MoodStripItem } from './MoodStripItem';
import { OwnMoodItem } from './OwnMoodItem';

export const MoodStrip = memo(function MoodStrip() {
  const navigation = useAppNavigation();
  const friends = useAppSelector(selectFriends);

  return (
    <FlatList
      horizontal
      data={friends}
      keyExtractor={friend => friend.userId}
      renderItem={({ item: { profile, conversationId } }) => (
        <MoodStripItem
          label={profile.displayName}
          avatar={profile.avatar}
          moodId={profile.mood}
          onPress={() => navigation.navigate('Chat', { conversationId })}
        />
      )}
      ListHeaderComponent={OwnMoodItem}
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // No `gap`: FlatList mounts every item if its render window ends between two cells.
  content: { padding: spacing.sm, paddingBottom: spacing.md },
});

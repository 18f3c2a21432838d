import { Keyboard, StyleSheet, Text, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { SearchResult } from '../../state/search/searchSelectors';
import { formatElapsedTime } from '../../text/timeText';
import { colors, spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { getDisplayedText } from '../chat/eventText';
import { ListRow } from '../common/rows/ListRow';
import { AppText } from '../common/typography/AppText';
import { splitSnippet } from './splitSnippet';

export const RESULT_HEAD_SIZE = 44;

interface MessageResultRowProps {
  result: SearchResult;
  query: string;
  /**
   * True if the search covers one chat. The title is then the sender instead of the chat's partner.
   */
  isInChat: boolean;
  currentTime: number;
}

export function MessageResultRow({ result, query, isInChat, currentTime }: MessageResultRowProps) {
  const navigation = useAppNavigation();
  const { chat, clientId, createdAt } = result;
  const isOwn = result.senderId === chat.userId;
  const showsUser = isOwn && isInChat;
  const title = showsUser ? 'You' : chat.partner.displayName;
  const prefix = isOwn && !isInChat ? 'You: ' : '';
  const text = getDisplayedText(result.body, chat);
  const time = formatElapsedTime(createdAt, currentTime);

  function openMessage() {
    Keyboard.dismiss();
    const params = { conversationId: chat.id, jumpTo: { clientId, createdAt } };
    navigation.navigate('Chat', params, { pop: true });
  }

  return (
    <ListRow
      accessibilityLabel={`Message, ${title}, ${prefix}${text}, ${time}`}
      onPress={openMessage}
    >
      <AvatarHead
        avatar={showsUser ? chat.userAvatar : chat.partner.avatar}
        size={RESULT_HEAD_SIZE}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {prefix}
          {splitSnippet(text, query).map((part, index) => (
            <Text key={index} style={part.isMatch && styles.match}>
              {part.text}
            </Text>
          ))}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  match: { color: colors.accentText, fontWeight: '700' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import { spacing } from '../../../theme/tokens';
import { ConnectionPill } from '../../common/states/ConnectionPill';
import { MatchBanner } from './MatchBanner';

export const ChatNotices = memo(function ChatNotices({ chat }: { chat: Chat }) {
  return (
    <View style={styles.container}>
      {chat.isMatch && chat.status === 'active' && <MatchBanner chat={chat} />}
      <ConnectionPill mentionsOutbox />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { ConnectionPill } from '../../common/states/ConnectionPill';
import type { ChatDetails } from '../chatDetails';
import { MatchBanner } from './MatchBanner';

export const ChatNotices = memo(function ChatNotices({ details }: { details: ChatDetails }) {
  return (
    <View style={styles.container}>
      {details.isMatch && !details.isReadOnly && <MatchBanner details={details} />}
      <ConnectionPill offlineText="You're offline. Messages will send later." />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});

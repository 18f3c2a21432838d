import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PageStatus } from '../../../state/timeline/openChatSlice';
import { colors, sizes } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';

interface HistoryStatusRowProps {
  status: PageStatus;
  onRetry: () => void;
}

export function HistoryStatusRow({ status, onRetry }: HistoryStatusRowProps) {
  return (
    <View style={styles.row}>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading older messages"
          color={colors.textSecondary}
        />
      )}
      {status === 'error' && (
        <>
          <AppText variant="caption" color="textSecondary">
            Couldn't load older messages.
          </AppText>
          <Button label="Try again" variant="text" size="compact" onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: sizes.header,
  },
});

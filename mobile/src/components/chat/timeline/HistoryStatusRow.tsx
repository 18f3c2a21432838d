import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PageDirection, PageStatus } from '../../../state/timeline/openChatSlice';
import { colors, sizes } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';

interface HistoryStatusRowProps {
  direction: PageDirection;
  status: PageStatus;
  onRetry: () => void;
}

export function HistoryStatusRow({ direction, status, onRetry }: HistoryStatusRowProps) {
  return (
    <View style={styles.row}>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel={`Loading ${direction} messages`}
          color={colors.textSecondary}
        />
      )}
      {status === 'error' && (
        <>
          <AppText variant="caption" color="textSecondary">
            Couldn't load {direction} messages.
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

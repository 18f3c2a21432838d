import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectFailedEventIds } from '../../../state/outbox/outboxSelectors';
import { retryAllEvents } from '../../../state/outbox/retryThunks';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';

export function RetryAllBar({ conversationId }: { conversationId: string }) {
  const dispatch = useAppDispatch();
  const failedCount = useAppSelector(state => selectFailedEventIds(state, conversationId).length);
  if (failedCount < 2) return null;

  return (
    <View style={styles.bar}>
      <AppText variant="label" numberOfLines={1} style={styles.text}>
        {failedCount} messages not sent
      </AppText>
      <Button
        label="Retry all"
        icon={RotateCw}
        variant="danger"
        size="compact"
        onPress={() => dispatch(retryAllEvents(conversationId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 5,
    borderRadius: radii.full,
    backgroundColor: colors.errorBackground,
  },
  text: { flex: 1 },
});

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsThrottled } from '../../../state/outbox/attemptsSlice';
import { selectFailedEventIds } from '../../../state/outbox/outboxSelectors';
import { retryAllEvents } from '../../../state/outbox/retryThunks';
import { ERROR_TEXT } from '../../../text/errorText';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';

interface OutboxNoticesProps {
  conversationId: string;
  isDrawerOpen: boolean;
  isTyping: boolean;
}

/** The drawer covers the timeline, so a failure that happens behind it gets a toast. */
function useFailureToast(failedCount: number, isDrawerOpen: boolean) {
  const { showErrorText } = useToast();
  const previousCount = useRef(failedCount);

  useEffect(() => {
    if (isDrawerOpen && failedCount > previousCount.current) {
      showErrorText('Not sent. Close the drawer to try again.');
    }
    previousCount.current = failedCount;
  }, [failedCount, isDrawerOpen, showErrorText]);
}

export function OutboxNotices({ conversationId, isDrawerOpen, isTyping }: OutboxNoticesProps) {
  const dispatch = useAppDispatch();
  const failedCount = useAppSelector(state => selectFailedEventIds(state, conversationId).length);
  const isThrottled = useAppSelector(state => selectIsThrottled(state, conversationId));
  useFailureToast(failedCount, isDrawerOpen);

  if (isThrottled) {
    return (
      <AppText
        role="status"
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.notice}
      >
        {ERROR_TEXT.send_rate_exceeded}
      </AppText>
    );
  }
  if (failedCount < 2 || isTyping) return null;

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
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

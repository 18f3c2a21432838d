import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';
import { formatDay } from './eventTimeText';

export function DayLabel({ time }: { time: number }) {
  return (
    <AppText variant="captionStrong" color="textSecondary" align="center" style={styles.label}>
      {formatDay(time, useCurrentTime())}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});

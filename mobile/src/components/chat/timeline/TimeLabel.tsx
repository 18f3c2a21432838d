import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';
import { formatEventTime } from './eventTimeText';

export function TimeLabel({ time }: { time: number }) {
  return (
    <AppText variant="captionStrong" color="textSecondary" align="center" style={styles.label}>
      {formatEventTime(time, useCurrentTime())}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { width: '100%', paddingTop: spacing.sm, paddingBottom: spacing.md },
});

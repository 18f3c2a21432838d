import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

/** Says what to do in a panel that has nothing to choose from yet. */
export function PanelHint({ children }: { children: string }) {
  return (
    <AppText color="textSecondary" align="center" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { padding: spacing.xxl } });

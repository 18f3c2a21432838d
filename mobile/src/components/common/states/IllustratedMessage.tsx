import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

export interface IllustratedMessageProps {
  illustration?: ReactNode;
  title: string;
  message: string;
}

export function IllustratedMessage({ illustration, title, message }: IllustratedMessageProps) {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  illustration: { marginBottom: spacing.sm },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

interface TimelineMessageProps {
  title: string;
  message: string;
  /** The control under the text. */
  children?: ReactNode;
}

/** The empty or error state of a timeline. It has no illustration, because the scene is above it. */
export function TimelineMessage({ title, message, children }: TimelineMessageProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  message: { marginBottom: spacing.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { spacing } from '../../../theme/tokens';
import { Screen } from '../layout/Screen';

/** Keeps the error text and the next control visible under the focused field. */
const KEYBOARD_OFFSET = 110;

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
}

export function FormScreen({ header, children }: FormScreenProps) {
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});

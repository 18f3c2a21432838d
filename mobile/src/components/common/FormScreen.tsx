import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { spacing } from '../../theme/tokens';
import { Screen } from './Screen';

/** Keeps the error text and the next control visible under the focused field. */
const KEYBOARD_CLEARANCE = 110;

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
}

export function FormScreen({ header, children }: FormScreenProps) {
  const paddingBottom = useBottomClearance();

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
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

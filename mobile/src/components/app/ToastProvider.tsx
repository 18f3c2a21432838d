import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

const DURATION_MS = { success: 2500, error: 4500 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          key={toast.text}
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.container, { top: insets.top + sizes.header }]}
        >
          <View role="alert" style={styles.toast}>
            {toast.type === 'error' ? (
              <CircleAlert size={20} color={colors.errorColor} />
            ) : (
              <CircleCheck size={20} color={colors.successColor} />
            )}
            <AppText variant="label" style={styles.text}>
              {toast.text}
            </AppText>
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedBackground,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  text: { flexShrink: 1 },
});

import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme/tokens';

/** The scrolling body of a screen that consists of a few groups. */
export function ScrollPage({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding();
  useScrollToTop(scrollView);

  return (
    <ScrollView ref={scrollView} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
});

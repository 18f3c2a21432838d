import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { BottomFade } from '../common/layout/BottomFade';
import { ItemDrawer, type ItemDrawerProps } from './drawer/ItemDrawer';

const FADE_HEIGHT = spacing.lg;

interface ChatBodyProps extends ItemDrawerProps {
  /** Hidden while the keyboard or the emoji picker is open. */
  notices?: ReactNode;
  /** The timeline and the composer. */
  children: ReactNode;
}

/** The area under the scene. The drawer stays inside it, and therefore cannot hide the scene. */
export function ChatBody({ notices, children, ...drawerProps }: ChatBodyProps) {
  const { chat, inputPanel } = drawerProps;
  const { width, height } = useWindowDimensions();
  const hasDrawer = chat.status === 'active';
  const isDrawerOpen = hasDrawer && drawerProps.isDrawerOpen;

  return (
    <View style={styles.fill}>
      {/* A collapsable view would reattach the native timeline whenever `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={isDrawerOpen} style={styles.fill}>
        {!inputPanel.isTyping && notices}
        <View style={styles.fill}>
          {children}
          <View style={[styles.topFade, isDrawerOpen && styles.opaque]}>
            <BottomFade height={FADE_HEIGHT} />
          </View>
        </View>
      </View>
      {/* ActionSheet keeps its old position when the window changes size, as in split screen. */}
      {hasDrawer && <ItemDrawer key={`${width}x${height}`} {...drawerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topFade: {
    position: 'absolute',
    top: -1,
    width: '100%',
    height: FADE_HEIGHT,
    transform: [{ scaleY: -1 }],
    pointerEvents: 'none',
  },
  // Hides the timeline in the gap between the scene and the drawer.
  opaque: { backgroundColor: colors.screenBackground },
});

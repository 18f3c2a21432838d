import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { PhotoImage } from './PhotoImage';

const SIDE = 52;
const GAP = 6;
/** How many thumbnails before the selected one stay in view. */
const LEADING_COUNT = 2;

interface ThumbnailStripProps {
  uris: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** A control after the last thumbnail. */
  children?: ReactNode;
}

export function ThumbnailStrip({ uris, selectedIndex, onSelect, children }: ThumbnailStripProps) {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedIndex - LEADING_COUNT) * (SIDE + GAP) });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {uris.map((uri, index) => (
        <View key={`${index} ${uri}`} style={styles.thumbnail}>
          <PhotoImage
            uri={uri}
            contentFit="cover"
            isCompact
            accessibilityLabel={`Show photo ${index + 1} of ${uris.length}`}
            onPress={() => onSelect(index)}
          />
          {index === selectedIndex && <View style={styles.selection} />}
        </View>
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: {
    width: SIDE,
    height: SIDE,
    borderRadius: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.cardBackground,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: spacing.md,
    borderWidth: 3,
    borderColor: colors.accentColor,
    pointerEvents: 'none',
  },
});

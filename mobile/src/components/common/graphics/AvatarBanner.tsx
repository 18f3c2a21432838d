import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';
import { GradientFill } from './GradientFill';
import { PlaceCard } from './PlaceCard';

const FIGURE_HEIGHT_TO_WINDOW_WIDTH = 0.5;
const FIGURE_CROPPED_HEIGHT = 34;

/** Darkens the place image behind the text, so that the text has enough contrast. */
const SCRIM_GRADIENT: Gradient = {
  type: 'linear',
  x1: 0,
  y1: 0,
  x2: 1,
  y2: 0,
  stops: [
    { offset: 0, color: colors.accentBackground, opacity: 0.97 },
    { offset: 0.5, color: colors.accentBackground, opacity: 0.82 },
    { offset: 0.8, color: colors.accentBackground, opacity: 0 },
  ],
};

interface AvatarBannerProps {
  placeId: string;
  title: string;
  message: string;
  /** The figure stands on the trailing side. The bottom edge of the card crops it. */
  renderFigure: (height: number) => ReactNode;
  /** The button under the text. */
  children: ReactNode;
}

export function AvatarBanner({
  placeId,
  title,
  message,
  renderFigure,
  children,
}: AvatarBannerProps) {
  const figureHeight = Math.round(useWindowDimensions().width * FIGURE_HEIGHT_TO_WINDOW_WIDTH);

  return (
    <PlaceCard placeId={placeId} isNight>
      <GradientFill gradient={SCRIM_GRADIENT} />
      <View style={styles.figure}>{renderFigure(figureHeight)}</View>
      <View style={[styles.content, { minHeight: figureHeight - FIGURE_CROPPED_HEIGHT }]}>
        <AppText role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </PlaceCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { width: '77%' },
  message: { width: '66%', maxWidth: 190, marginBottom: spacing.xs },
  figure: {
    position: 'absolute',
    right: 0,
    bottom: -FIGURE_CROPPED_HEIGHT,
    width: '36%',
    alignItems: 'center',
  },
});

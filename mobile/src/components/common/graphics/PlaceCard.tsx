import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { DelayedMount } from '../../deferred/DelayedMount';
import { PlaceImage } from '../../scene/places/PlaceImage';

interface PlaceCardProps {
  placeId: string;
  isNight: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A rounded card with the picture of a place behind `children`. */
export function PlaceCard({ placeId, isNight, style, children }: PlaceCardProps) {
  return (
    <View style={[styles.card, style]}>
      <DelayedMount>
        <PlaceImage placeId={placeId} isNight={isNight} style={StyleSheet.absoluteFill} />
      </DelayedMount>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: colors.accentBackground,
  },
});

import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { CROSS_FADE_DURATION_MS, PlaceLayerStack } from './PlaceLayerStack';

interface PlaceBackdropProps {
  placeId: string;
  isNight: boolean;
  /** In points. The height follows from the aspect ratio of PLACE_BOUNDS. */
  width: number;
  /** Elapsed milliseconds. The ambient motion stops when the clock does. */
  clock: SharedValue<number>;
}

/** A place with its ambient motion. A new place fades in over the previous one. */
export const PlaceBackdrop = memo(function PlaceBackdrop({
  placeId,
  isNight,
  width,
  clock,
}: PlaceBackdropProps) {
  const [current, setCurrent] = useState({ placeId, isNight, changeCount: 0 });
  const [outgoing, setOutgoing] = useState<(typeof current)[]>([]);
  if (placeId !== current.placeId || isNight !== current.isNight) {
    setOutgoing([...outgoing, current]);
    setCurrent({ placeId, isNight, changeCount: current.changeCount + 1 });
  }

  useEffect(() => {
    if (outgoing.length === 0) return;
    const timeoutId = setTimeout(() => setOutgoing([]), CROSS_FADE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [outgoing]);

  const scale = width / PLACE_BOUNDS.width;
  return (
    <View style={[styles.backdrop, { width, height: PLACE_BOUNDS.height * scale }]}>
      {[...outgoing, current].map(({ changeCount, ...variant }) => (
        <PlaceLayerStack
          key={changeCount}
          {...variant}
          shouldFadeIn={changeCount > 0}
          scale={scale}
          clock={clock}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});

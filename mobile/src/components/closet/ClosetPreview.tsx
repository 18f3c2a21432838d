import { FIGURE_BOUNDS } from '@poppet/animation/content/closet/stillDrawings';
import { uncoverSlot } from '@poppet/animation/content/closet/uncoverSlot';
import type { ReactionName } from '@poppet/animation/content/idle/reactions';
import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import type { Avatar, AvatarSlot } from '@poppet/core';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../theme/tokens';
import { GradientFill } from '../common/graphics/GradientFill';
import { DelayedMount } from '../deferred/DelayedMount';
import { SoloAvatar, type SoloAvatarHandle } from '../scene/SoloAvatar';

const BACKGROUND: Gradient = {
  type: 'radial',
  cx: 0.5,
  cy: 0.45,
  r: 0.72,
  stops: [
    { offset: 0, color: colors.closetCenter },
    { offset: 0.55, color: colors.closetMiddle },
    { offset: 1, color: colors.closetEdge },
  ],
};

// A framing is the vertical range of the rig canvas that fills the preview.
const FACE_FRAMING = { y: -8, height: 196 };
const HEAD_FRAMING = { y: -40, height: 244 };
const BODY_FRAMING = { y: -40, height: 410 };
const FRAMINGS_BY_SLOT = {
  skin: BODY_FRAMING,
  eyes: FACE_FRAMING,
  nose: FACE_FRAMING,
  mouth: FACE_FRAMING,
  facialHair: FACE_FRAMING,
  glasses: FACE_FRAMING,
  hair: HEAD_FRAMING,
  headwear: HEAD_FRAMING,
  top: BODY_FRAMING,
  bottom: BODY_FRAMING,
  shoes: BODY_FRAMING,
  bodyShape: BODY_FRAMING,
  faceShape: FACE_FRAMING,
  eyebrows: FACE_FRAMING,
  faceDetails: FACE_FRAMING,
  makeup: FACE_FRAMING,
  earwear: FACE_FRAMING,
};
const ZOOM_TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };

interface ClosetPreviewProps {
  avatar: Avatar;
  /** The preview zooms to this slot, and omits what would hide it. */
  slot: AvatarSlot;
  /** Plays whenever it or `avatar` changes. */
  reaction: ReactionName;
  height: number;
  isActive: boolean;
  /** Controls on top of the preview. */
  children?: ReactNode;
}

export function ClosetPreview({
  avatar,
  slot,
  reaction,
  height,
  isActive,
  children,
}: ClosetPreviewProps) {
  const soloAvatar = useRef<SoloAvatarHandle>(null);
  const uncoveredAvatar = useMemo(() => uncoverSlot(avatar, slot), [avatar, slot]);
  useEffect(() => soloAvatar.current?.playReaction(reaction), [avatar, reaction]);

  // Android rasterizes an Svg at its layout size, so the layout is that of the closest framing and
  // the others scale it down.
  const figureHeight = (FIGURE_BOUNDS.height * height) / FACE_FRAMING.height;
  const framing = FRAMINGS_BY_SLOT[slot];
  const scale = FACE_FRAMING.height / framing.height;
  const translateY = ((FIGURE_BOUNDS.y - framing.y) * height) / framing.height;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(translateY, ZOOM_TIMING) },
      { scale: withTiming(scale, ZOOM_TIMING) },
    ],
  }));

  return (
    <View style={[styles.preview, { height }]}>
      <GradientFill gradient={BACKGROUND} />
      <Animated.View style={[styles.figure, zoomStyle]}>
        <SoloAvatar
          ref={soloAvatar}
          avatar={uncoveredAvatar}
          height={figureHeight}
          isActive={isActive}
        />
      </Animated.View>
      <DelayedMount>{children}</DelayedMount>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.scene },
  figure: { pointerEvents: 'none', transformOrigin: ['50%', 0, 0] },
});

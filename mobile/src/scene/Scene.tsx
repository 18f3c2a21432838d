import type { Avatar } from '@poppet/core';
import { memo, useSyncExternalStore, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { HapticType } from '../services/deviceServices';
import { colors } from '../theme/tokens';
import { getMoodLoop, TYPING_LOOP } from './idle/idleLoops';
import { ClipSprites } from './live/ClipSprites';
import { Performer } from './live/Performer';
import { SceneViewport } from './live/SceneViewport';
import { SpeechBubble } from './live/SpeechBubble';
import { StageOrigin } from './live/StageOrigin';
import { useStage } from './live/useStage';
import { DIRECTIONS, useStagedClip } from './live/useStagedClip';
import { PlaceBackdrop } from './places/PlaceBackdrop';
import { createScenePlayer, type ScenePlayer } from './player/scenePlayer';
import { useCueFeedback } from './player/useCueFeedback';
import { computeSceneLayout, getSceneHeight } from './sceneLayout';

const SIDES = ['partner', 'user'] as const;
const IDLE_PLAYER = createScenePlayer();

/** Keeps the scene within 400 native views, whatever the avatars wear. */
const MAX_SVG_VIEWS_PER_AVATAR = 105;

interface SceneMember {
  avatar: Avatar | null;
  moodId: string | null;
}

interface SceneProps {
  width: number;
  /** A height above the default zooms in on the avatars. */
  height?: number;
  placeId: string;
  isNight: boolean;
  partner: SceneMember;
  user: SceneMember;
  /** False stops all motion, haptics and announcements. */
  isActive: boolean;
  /** The sentence of the current cue replaces this label. */
  accessibilityLabel: string;
  player?: ScenePlayer;
  isPartnerTyping?: boolean;
  /** From 0 to 1, shrinks the scene to a strip that shows both faces. */
  collapseProgress?: DerivedValue<number>;
  onHaptic?: (type: HapticType) => void;
  /** Receives a view that react-native-view-shot can capture. */
  ref?: Ref<View>;
}

export const Scene = memo(function Scene({
  width,
  height = getSceneHeight(width),
  placeId,
  isNight,
  partner,
  user,
  isActive,
  accessibilityLabel,
  player = IDLE_PLAYER,
  isPartnerTyping = false,
  collapseProgress,
  onHaptic,
  ref,
}: SceneProps) {
  const { playback, speech } = useSyncExternalStore(player.subscribe, player.getState);
  const clip = useStagedClip(playback, partner.avatar, user.avatar);
  const layout = computeSceneLayout(width, height);
  const stage = useStage(clip, layout.scale, isActive);
  useCueFeedback(isActive ? playback : null, onHaptic);

  const members = {
    partner: { ...partner, isTyping: isPartnerTyping },
    user: { ...user, isTyping: false },
  };
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.scene, { width }]}
      accessible
      role="img"
      aria-label={playback?.cue.sentence || accessibilityLabel}
    >
      <SceneViewport stage={stage} layout={layout} collapseProgress={collapseProgress}>
        <View style={[styles.place, layout.place]} testID="scene-place">
          <PlaceBackdrop
            placeId={placeId}
            isNight={isNight}
            width={layout.place.width}
            clock={stage.clock}
          />
        </View>
        <StageOrigin x={width / 2} y={layout.groundY}>
          {SIDES.map(side => (
            <Performer
              key={side}
              stage={stage}
              clip={clip}
              avatar={members[side].avatar}
              loop={members[side].isTyping ? TYPING_LOOP : getMoodLoop(members[side].moodId)}
              direction={DIRECTIONS[side]}
              maxSvgViews={MAX_SVG_VIEWS_PER_AVATAR}
            />
          ))}
          {clip && <ClipSprites key={playback?.cueNumber} stage={stage} clip={clip} />}
        </StageOrigin>
        {SIDES.map(side => (
          <SpeechBubble
            key={side}
            side={side}
            speech={speech[side]}
            isTyping={members[side].isTyping}
            clock={stage.clock}
            layout={layout}
            collapseProgress={collapseProgress}
          />
        ))}
      </SceneViewport>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.cardBackground },
  place: { position: 'absolute' },
});

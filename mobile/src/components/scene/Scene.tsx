import { getMoodLoop, TYPING_LOOP } from '@poppet/animation/content/idle/idleLoops';
import type { SceneSide } from '@poppet/animation/content/playback/playbackRequest';
import {
  createScenePlayer,
  type ScenePlayer,
} from '@poppet/animation/content/playback/scenePlayer';
import type { HapticType } from '@poppet/animation/engine/clips/format/clip';
import type { SoundName } from '@poppet/animation/engine/clips/format/sounds';
import type { Avatar } from '@poppet/core';
import { memo, useMemo, useSyncExternalStore, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { colors } from '../../theme/tokens';
import { ClipSprites } from './live/ClipSprites';
import { LiveActor } from './live/LiveActor';
import { SceneCompanions } from './live/SceneCompanions';
import { SceneViewport } from './live/SceneViewport';
import { SpeechBubble } from './live/SpeechBubble';
import { DIRECTIONS, SIDES, useOrientedClip } from './live/useOrientedClip';
import { useSceneRuntime } from './live/useSceneRuntime';
import { WorldOrigin } from './live/WorldOrigin';
import { DaylightOverlay } from './places/DaylightOverlay';
import { PlaceBackdrop } from './places/PlaceBackdrop';
import { computeSceneLayout, getSceneHeight } from './sceneLayout';
import { usePlaybackFeedback } from './usePlaybackFeedback';

const IDLE_PLAYER = createScenePlayer();

/** Keeps the scene within 400 native views, whatever the avatars wear and keep beside them. */
const MAX_SVG_VIEWS_PER_AVATAR = 100;

interface SceneMember {
  avatar: Avatar | null;
  moodId: string | null;
  /** The gift that stands beside the avatar. */
  companionId?: string | null;
}

interface SceneProps {
  width: number;
  /** A height above the default zooms in on the avatars. */
  height?: number;
  placeId: string;
  isNight: boolean;
  partner: SceneMember;
  user: SceneMember;
  /** False stops all motion, haptics, sounds and announcements. */
  isActive: boolean;
  /** The sentence of the current request replaces this label. */
  accessibilityLabel: string;
  player?: ScenePlayer;
  isPartnerTyping?: boolean;
  /** From 0 to 1, shrinks the scene to a strip that shows both faces. */
  collapseProgress?: DerivedValue<number>;
  /** The avatar on `side` moves its mouth with `loudness`, from 0 to 1. */
  voice?: { side: SceneSide; loudness: DerivedValue<number> } | null;
  onHaptic?: (type: HapticType) => void;
  onSound?: (name: SoundName) => void;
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
  voice,
  onHaptic,
  onSound,
  ref,
}: SceneProps) {
  const { playback, speech } = useSyncExternalStore(player.subscribe, player.getState);
  const clip = useOrientedClip(playback, partner.avatar, user.avatar);
  const layout = useMemo(() => computeSceneLayout(width, height), [width, height]);
  const runtime = useSceneRuntime(clip, layout.scale, isActive);
  usePlaybackFeedback(isActive ? playback : null, onHaptic, onSound);
  // A companion draws its own reaction, with the sprites that it has mounted.
  const spriteClip = playback?.request.type === 'companionTap' ? null : clip;

  const members = {
    partner: { ...partner, isTyping: isPartnerTyping },
    user: { ...user, isTyping: false },
  };
  const bubbles = SIDES.map(side => (
    <SpeechBubble
      key={side}
      side={side}
      speech={speech[side]}
      isTyping={members[side].isTyping}
      clock={runtime.clock}
      layout={layout}
      collapseProgress={collapseProgress}
    />
  ));
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.scene, { width }]}
      accessible
      role="img"
      aria-label={playback?.request.sentence || accessibilityLabel}
    >
      <SceneViewport
        runtime={runtime}
        layout={layout}
        collapseProgress={collapseProgress}
        overlay={bubbles}
      >
        <View style={[styles.place, layout.place]}>
          <PlaceBackdrop
            placeId={placeId}
            isNight={isNight}
            width={layout.place.width}
            clock={runtime.clock}
          />
          {playback?.clip.timeOfDay && (
            <DaylightOverlay runtime={runtime} placeId={placeId} isNight={isNight} />
          )}
        </View>
        <WorldOrigin x={width / 2} y={layout.groundY}>
          <SceneCompanions
            runtime={runtime}
            itemIds={{ partner: partner.companionId, user: user.companionId }}
            playback={playback}
            clipSpriteCount={spriteClip?.sprites.length ?? 0}
          />
          {SIDES.map(side => (
            <LiveActor
              key={side}
              runtime={runtime}
              clip={clip}
              avatar={members[side].avatar}
              loop={members[side].isTyping ? TYPING_LOOP : getMoodLoop(members[side].moodId)}
              direction={DIRECTIONS[side]}
              maxSvgViews={MAX_SVG_VIEWS_PER_AVATAR}
              loudness={voice?.side === side ? voice.loudness : null}
            />
          ))}
          {spriteClip && (
            <ClipSprites key={playback?.sequenceNumber} runtime={runtime} clip={spriteClip} />
          )}
        </WorldOrigin>
      </SceneViewport>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.cardBackground },
  place: { position: 'absolute' },
});

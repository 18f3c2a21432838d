import type { ReactionName } from '@poppet/animation/content/idle/reactions';
import type {
  PlaybackRequest,
  SceneSide,
} from '@poppet/animation/content/playback/playbackRequest';
import { findCompanionName } from '@poppet/core';
import { Fragment, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SIDES } from '../../scene/live/useOrientedClip';
import { getTouchBox, type SceneLayout } from '../../scene/sceneLayout';

/** Successive taps play these in turn. */
const TAP_REACTIONS: { reactionName: ReactionName; predicate: string }[] = [
  { reactionName: 'giggle', predicate: 'giggles' },
  { reactionName: 'wave', predicate: 'waves' },
  { reactionName: 'startle', predicate: 'jumps' },
  { reactionName: 'twirl', predicate: 'twirls' },
  { reactionName: 'admire', predicate: 'strikes a pose' },
];

const QUICK_ACTIONS = [{ name: 'longpress', label: 'Quick actions' }];

export interface FigureTapTargetsProps {
  layout: SceneLayout;
  partnerName: string;
  companionIds: Record<SceneSide, string | null>;
  onTap: (request: PlaybackRequest) => void;
  /** Absent in a chat in which the user cannot send. */
  onOpenQuickActions: (() => void) | undefined;
}

/**
 * Invisible buttons over the avatars and companions. They need no pressed style, because a tap
 * plays a clip.
 */
export function FigureTapTargets({
  layout,
  partnerName,
  companionIds,
  onTap,
  onOpenQuickActions,
}: FigureTapTargetsProps) {
  const tapCount = useRef(0);

  function tapAvatar(from: SceneSide, label: string) {
    const reaction = TAP_REACTIONS[tapCount.current++ % TAP_REACTIONS.length];
    if (!reaction) return;
    const { reactionName, predicate } = reaction;
    onTap({ type: 'avatarTap', from, reactionName, sentence: `${label} ${predicate}` });
  }

  return SIDES.map(side => {
    const possessive = side === 'user' ? 'Your' : `${partnerName}'s`;
    const avatarLabel = `${possessive} avatar`;
    const itemId = companionIds[side];
    const companionName = itemId && findCompanionName(itemId);
    const companionLabel = `${possessive} ${companionName}`;
    const onLongPress = side === 'partner' ? onOpenQuickActions : undefined;

    return (
      <Fragment key={side}>
        <Pressable
          role="button"
          aria-label={avatarLabel}
          accessibilityActions={onLongPress && QUICK_ACTIONS}
          onAccessibilityAction={onLongPress}
          onPress={() => tapAvatar(side, avatarLabel)}
          onLongPress={onLongPress}
          style={[styles.target, getTouchBox('avatar', side, layout)]}
        />
        {itemId && companionName && (
          <Pressable
            role="button"
            aria-label={companionLabel}
            onPress={() =>
              onTap({
                type: 'companionTap',
                from: side,
                itemId,
                sentence: `${companionLabel} hops`,
              })
            }
            style={[styles.target, getTouchBox('companion', side, layout)]}
          />
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
});

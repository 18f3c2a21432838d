import { findMoodArt } from '@poppet/animation/content/clipLibrary';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import type { Loop } from '@poppet/animation/engine/clips/format/clip';
import { seekTrack } from '@poppet/animation/engine/clips/sampler/seekTrack';
import type { Expression } from '@poppet/animation/engine/rig/pose';
import { getCachedValue, type Avatar } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { DrawingImage } from '../avatar/DrawingImage';
import { DeferredMount } from '../deferred/Deferred';

const BADGE_FRACTION = 0.46;
const BADGE_OVERHANG_FRACTION = 0.08;

const expressionsByMood = new WeakMap<Loop, Expression>();

interface MoodHeadProps {
  avatar: Avatar | null;
  moodId: string | null;
  size: number;
  hasBadge?: boolean;
}

function getKeyExpression(mood: Loop): Expression {
  return getCachedValue(
    expressionsByMood,
    mood,
    () => seekTrack(compileClip(mood).motion.actors.sender, mood.keyMs).nearest.expression,
  );
}

function MoodHeadImages({ avatar, moodId, size, hasBadge = false }: MoodHeadProps) {
  const mood = findMoodArt(moodId);
  const badgeSize = size * BADGE_FRACTION;
  const inset = -size * BADGE_OVERHANG_FRACTION;
  return (
    <>
      <AvatarHead avatar={avatar} size={size} expression={mood && getKeyExpression(mood)} />
      {hasBadge && mood && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize, right: inset, bottom: inset },
          ]}
        >
          <DrawingImage source={mood.icon} style={styles.icon} />
        </View>
      )}
    </>
  );
}

/** Drawing a head costs more than the rest of its row, so a list is shown before its heads. */
export const MoodHead = memo(function MoodHead(props: MoodHeadProps) {
  return (
    <View style={[styles.placeholder, { width: props.size, height: props.size }]}>
      <DeferredMount>
        <MoodHeadImages {...props} />
      </DeferredMount>
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: { borderRadius: radii.full, backgroundColor: colors.inputBackground },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.inputBackground,
  },
  icon: { width: '76%', height: '76%' },
});

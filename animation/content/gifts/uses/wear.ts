import type { Prop } from '../../../engine/clips/format/clip';
import { targetSender, type Target } from '../../../engine/clips/format/targets';
import { positionHand } from '../../poses/hands';
import { LEGS } from '../../poses/limbs';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const USE_MS = 1350;
const LANDING_MS = 1150;

interface WearOptions {
  accessory: GiftProp & Pick<Prop, 'worn'>;
  /** Where the pivot of the accessory lands. */
  wornAt: Target;
  reaction: Reaction;
}

export function createWornGift({ accessory, wornAt, reaction }: WearOptions): GiftArt {
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: USE_MS + 1200,
    sender: [
      {
        atMs: 260,
        holdMs: 140,
        expression: 'starstruck',
        headTurn: 1.2,
        leadArm: positionHand(92, 10, 'open'),
      },
      {
        atMs: 580,
        expression: 'determined',
        squash: 0.06,
        leadArm: positionHand(86, 34, 'open'),
        ...LEGS.bent,
      },
      {
        atMs: 760,
        ease: 'decelerate',
        holdMs: 390,
        pose: POSES.welcome,
        expression: 'surprised',
        faceOffsetY: -6,
      },
      { atMs: 1240, ease: 'decelerate', holdMs: 110, pose: POSES.land, expression: 'content' },
    ],
    props: [
      {
        ...accessory,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 260, holdMs: 140, scale: 0.75, at: targetSender('chest', { x: 102, y: 0 }) },
          { atMs: 580, at: targetSender('chest', { x: 96, y: 24 }) },
          {
            atMs: LANDING_MS,
            arc: 150,
            holdMs: USE_MS - LANDING_MS,
            scale: 1,
            degrees: 360,
            at: wornAt,
          },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    haptics: [{ atMs: LANDING_MS, type: 'light' }],
  });
  return { image: accessory.art, use };
}

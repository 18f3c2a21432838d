import type { Clip, Loop } from '../../engine/clips/format/clip';
import { ACTION_ART } from '../actions/actionRegistry';
import { GESTURES } from '../gestures/gestureRegistry';
import { GIFT_ART } from '../gifts/giftRegistry';
import { createHandOver } from '../gifts/handOvers/handOverRegistry';
import { REACTIONS } from '../idle/reactions';
import { createMilestoneClip, MILESTONE_DAY_COUNTS } from '../milestones/milestoneClip';
import { MOOD_ART } from '../moods/moodRegistry';
import { loadAllEntries } from './loadAllEntries';

const gifts = Object.entries(loadAllEntries(GIFT_ART));

/** One gift for each hand-over, and each gift whose size changes the avatars' keyframes. */
const HANDED_GIFT_NAMES = [
  'puppy',
  'parrot',
  'flowers',
  'basketball',
  'diamond',
  'trophy',
  'cake',
  'pony',
  'scooter',
  'skateboard',
  'broom',
];

const handOvers = HANDED_GIFT_NAMES.flatMap(name =>
  (['friend', 'self'] as const).flatMap((recipient): [string, Clip][] => {
    const clip = createHandOver(`gift_${name}`, recipient);
    return clip ? [[`handover_${recipient}_${name}`, clip]] : [];
  }),
);

export const ALL_CLIPS: [string, Clip | Loop][] = [
  ...Object.entries(loadAllEntries(ACTION_ART)),
  ...gifts.map(([id, gift]): [string, Clip] => [id, gift.use]),
  ...handOvers,
  ...Object.entries(loadAllEntries(MOOD_ART)),
  ...Object.entries(GESTURES),
  ...MILESTONE_DAY_COUNTS.map((count): [string, Clip] => [
    `milestone_${count}`,
    createMilestoneClip(count),
  ]),
  ...Object.entries(REACTIONS).map(([name, clip]): [string, Clip] => [`solo_${name}`, clip]),
];

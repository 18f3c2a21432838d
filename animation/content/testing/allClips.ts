import type { Clip, Loop } from '../../engine/clips/format/clip';
import { ACTION_ART } from '../actions/actionRegistry';
import { GESTURES } from '../gestures/gestureRegistry';
import { GIFT_ART } from '../gifts/giftRegistry';
import { createFriendHandOver, createSelfHandOver } from '../gifts/handOver';
import { REACTIONS } from '../idle/reactions';
import { MOOD_ART } from '../moods/moodRegistry';

const gifts = Object.entries(GIFT_ART);

export const ALL_CLIPS: [string, Clip | Loop][] = [
  ...Object.entries(ACTION_ART),
  ...gifts.map(([id, gift]): [string, Clip] => [id, gift.use]),
  ...gifts.slice(0, 1).flatMap(([, { image }]): [string, Clip][] => [
    ['handover_friend', createFriendHandOver(image)],
    ['handover_self', createSelfHandOver(image)],
  ]),
  ...Object.entries(MOOD_ART),
  ...Object.entries(GESTURES),
  ...Object.entries(REACTIONS).map(([name, clip]): [string, Clip] => [`solo_${name}`, clip]),
];

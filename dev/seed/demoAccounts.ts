import { defineAvatar, type Avatar } from '@poppet/core';
import { SAMPLE_AVATARS } from '../sampleAvatars';

export interface DemoAccount {
  userId: string;
  displayName: string;
  avatar: Avatar;
  mood: string | null;
  /** Bought in addition to the paid items of `avatar`. */
  purchasedItemIds: string[];
}

export const DEMO_PASSWORD = 'poppet-demo';

export const DEMO_ACCOUNTS: DemoAccount[] = [
  {
    userId: 'ruby',
    displayName: 'Ruby',
    avatar: SAMPLE_AVATARS.ruby,
    mood: 'mood_happy',
    purchasedItemIds: ['gift_flowers', 'gift_flowers', 'gift_candy', 'gift_candy', 'gift_candy'],
  },
  {
    userId: 'theo',
    displayName: 'Theo',
    avatar: SAMPLE_AVATARS.theo,
    mood: 'mood_excited',
    purchasedItemIds: ['gift_kitten', 'gift_candy'],
  },
  {
    userId: 'mika',
    displayName: 'Mika',
    avatar: SAMPLE_AVATARS.mika,
    mood: 'mood_in_love',
    purchasedItemIds: ['gift_kitten', 'gift_puppy', 'action_fireworks'],
  },
  {
    userId: 'noor',
    displayName: 'Noor',
    avatar: SAMPLE_AVATARS.noor,
    mood: 'mood_unhappy',
    purchasedItemIds: [],
  },
  {
    userId: 'sam',
    displayName: 'Sam',
    avatar: SAMPLE_AVATARS.sam,
    mood: 'mood_cool',
    purchasedItemIds: ['mood_cool'],
  },
  {
    userId: 'juno',
    displayName: 'Juno',
    avatar: defineAvatar({
      slots: {
        ...SAMPLE_AVATARS.mika.slots,
        skin: 'skin_honey',
        hair: 'hair_bob',
        top: 'top_hoodie',
      },
      colors: { hair: 'teal', eyes: 'amber', top: 'orange', bottom: 'charcoal' },
    }),
    mood: null,
    purchasedItemIds: [],
  },
];

export function getDemoEmail({ userId }: DemoAccount): string {
  return `${userId}@poppet.test`;
}

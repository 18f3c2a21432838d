import partyImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import speechImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import sunImage from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import type { LedgerReason } from '@poppet/core';

export type RewardReason = Exclude<LedgerReason, 'purchase'>;

export const REWARD_LABELS: Record<RewardReason, { title: string; image: number }> = {
  signup_bonus: { title: 'Welcome bonus', image: partyImage },
  daily_login: { title: 'Daily reward', image: sunImage },
  message_streak: { title: 'Chat bonus', image: speechImage },
  first_invite_joined: { title: 'Invite bonus', image: letterImage },
};

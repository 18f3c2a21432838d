import { MILESTONE_DAY_COUNTS } from '@poppet/animation/content/milestones/milestoneClip';
import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import { useEffect } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { Chat } from '../../state/chats/chat';
import { selectDaysTogether } from '../../state/chats/chatSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { milestoneCelebrated } from '../../state/rewards/announcementsSlice';
import type { RootState } from '../../state/store';

function selectUncelebratedDayCount(state: RootState, conversationId: string): number | null {
  const dayCount = selectDaysTogether(state, conversationId);
  const isCelebrated = state.announcements.celebratedDayCounts[conversationId] === dayCount;
  return MILESTONE_DAY_COUNTS.includes(dayCount) && !isCelebrated ? dayCount : null;
}

/**
 * Plays each milestone of days together once. It is deferred while `isTyping`, which collapses the
 * scene.
 */
export function useMilestoneCelebration(chat: Chat, player: ScenePlayer, isTyping: boolean): void {
  const { id: conversationId, status } = chat;
  const dispatch = useAppDispatch();
  const dayCount = useAppSelector(state => selectUncelebratedDayCount(state, conversationId));
  const canPlay = useIsScreenActive() && !isTyping && status === 'active';

  useEffect(() => {
    if (dayCount === null || !canPlay) return;
    const sentence = `You've both written on ${dayCount} days!`;
    player.enqueue({ type: 'milestone', dayCount, from: 'user', sentence });
    dispatch(milestoneCelebrated({ conversationId, dayCount }));
  }, [canPlay, conversationId, dayCount, dispatch, player]);
}

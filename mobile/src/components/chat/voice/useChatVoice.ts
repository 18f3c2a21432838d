import { useEffect, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import type { Chat } from '../../../state/chats/chat';
import { selectVoiceDraft } from '../../../state/composer/voiceDraftsSlice';
import { useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/store';
import { selectEventsById } from '../../../state/timeline/timelineSelectors';
import { getLoudnessAt } from './loudness';
import { useVoicePlayer } from './useVoicePlayer';

function selectHasTrack(state: RootState, conversationId: string, trackId: string): boolean {
  return (
    selectVoiceDraft(state, conversationId)?.fileName === trackId ||
    Boolean(selectEventsById(state, conversationId).get(trackId)?.voice)
  );
}

/** Returns the chat's voice player, and the voice that the sender's avatar speaks in the scene. */
export function useChatVoice(chat: Chat) {
  const voicePlayer = useVoicePlayer();
  const { playback, positionMs, stop } = voicePlayer;

  // A message stops when it is unsent or canceled, and a draft when it is sent or deleted.
  const isTrackRemoved = useAppSelector(
    state => playback !== null && !selectHasTrack(state, chat.id, playback.track.id),
  );
  useEffect(() => {
    if (isTrackRemoved) stop();
  }, [isTrackRemoved, stop]);

  const track = playback?.status === 'playing' ? playback.track : null;
  const storedLoudness = track?.loudness ?? '';
  const loudness = useDerivedValue(() => getLoudnessAt(storedLoudness, positionMs.get()));
  const side = track && (track.senderId === chat.userId ? ('user' as const) : ('partner' as const));
  const voice = useMemo(() => side && { side, loudness }, [side, loudness]);

  return { voicePlayer, voice };
}

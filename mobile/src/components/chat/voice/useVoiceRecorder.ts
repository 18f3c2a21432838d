import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { saveVoiceDraft, sendVoiceDraft } from '../../../state/composer/voiceThunks';
import { useAppDispatch } from '../../../state/hooks';
import { useSendEvent } from '../useSendEvent';
import { startVoiceRecording, type VoiceRecording } from './startVoiceRecording';
import { useVoicePlayerContext } from './useVoicePlayer';

const MIN_DURATION_MS = 500;
const RECORDING_HINT = 'Hold to record, or tap for hands-free';

export type RecordingMode = 'held' | 'locked';
/** `keep` saves the recording as the chat's voice draft. */
type Outcome = 'send' | 'keep' | 'discard';

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;

/**
 * Records voice messages. A recording that is interrupted, or whose screen becomes inactive, is
 * saved as the draft.
 */
export function useVoiceRecorder(conversationId: string, onPermissionDenied: () => void) {
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const { audioService, hapticsService } = useServices();
  const { showError, showSuccess } = useToast();
  const { setIsSuspended } = useVoicePlayerContext();
  const [mode, setMode] = useState<RecordingMode | null>(null);
  const [loudness, setLoudness] = useState('');
  // `recording` is a promise, because the touch can end before the microphone has started.
  const session = useRef<{ recording: Promise<VoiceRecording | null>; isEnding: boolean }>(null);

  async function openMicrophone(): Promise<VoiceRecording | null> {
    if ((await audioService.getPermission()) === 'granted') {
      return startVoiceRecording(audioService, {
        onLoudness: setLoudness,
        onEnd: () => finish('keep'),
      });
    }
    // The system prompt cancels the touch, so no recording starts after the user answers it.
    setMode(null);
    if ((await audioService.requestPermission()) === 'granted') showSuccess(RECORDING_HINT);
    else onPermissionDenied();
    return null;
  }

  async function closeMicrophone(recording: VoiceRecording, outcome: Outcome): Promise<void> {
    const voice = await recording.stop();
    const isTooShort = voice.durationMs < MIN_DURATION_MS;
    if (outcome === 'send' && isTooShort) showSuccess(RECORDING_HINT);
    if (outcome !== 'discard' && !isTooShort) {
      await dispatch(saveVoiceDraft(conversationId, voice));
      if (outcome === 'send') sendEvent(sendVoiceDraft(conversationId));
    }
    await recording.deleteFile();
  }

  function finish(outcome: Outcome): void {
    if (!session.current || session.current.isEnding) return;
    session.current.isEnding = true;
    session.current.recording
      .then(recording => recording && closeMicrophone(recording, outcome))
      .catch(showError)
      .finally(() => {
        session.current = null;
        setMode(null);
        setIsSuspended(false);
      });
  }

  function start(initialMode: RecordingMode): void {
    if (session.current) return;
    setIsSuspended(true);
    setMode(initialMode);
    setLoudness('');
    // iOS plays no haptic once the microphone is on.
    hapticsService.playHaptic('light');
    const recording = openMicrophone();
    const discard = () => finish('discard');
    session.current = { recording, isEnding: false };
    recording.then(startedRecording => startedRecording ?? discard(), discard);
  }

  const isScreenActive = useIsScreenActive();
  const keepRecording = useLatestCallback(() => finish('keep'));
  useEffect(() => (isScreenActive ? keepRecording : undefined), [isScreenActive, keepRecording]);

  return { mode, loudness, start, finish, lock: () => setMode(current => current && 'locked') };
}

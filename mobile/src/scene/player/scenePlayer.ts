import type { Clip } from '../clips/clip';
import { findCueClip, type SceneCue, type SceneSide } from './sceneCue';
import { createSpeech, type Speech } from './speech';

const MAX_WAITING_CUES = 5;

/** Covers the render between the start of a cue and its first frame. */
const CUE_GAP_MS = 80;

export interface Playback {
  /** Distinguishes two playbacks of the same cue. */
  cueNumber: number;
  cue: SceneCue;
  clip: Clip;
}

interface PlayerState {
  playback: Playback | null;
  speech: Record<SceneSide, Speech | null>;
}

const IDLE_STATE: PlayerState = { playback: null, speech: { partner: null, user: null } };

/** Decides which cue a `Scene` shows. A cue with an unknown item id is ignored. */
export function createScenePlayer() {
  const listeners = new Set<() => void>();
  const timeoutIds = new Map<SceneSide | 'playback', ReturnType<typeof setTimeout>>();
  let state = IDLE_STATE;
  let queue: Playback[] = [];
  let cueCount = 0;

  function setState(changes: Partial<PlayerState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function replaceTimeout(
    key: SceneSide | 'playback',
    callback: () => void,
    delayMs: number,
  ): void {
    clearTimeout(timeoutIds.get(key));
    timeoutIds.set(key, setTimeout(callback, delayMs));
  }

  function showSpeech({ cue, cueNumber }: Playback): void {
    if (cue.type !== 'speech') return;
    const setSpeech = (speech: Speech | null) =>
      setState({ speech: { ...state.speech, [cue.from]: speech } });
    const speech = createSpeech(cueNumber, cue.text);
    setSpeech(speech);
    replaceTimeout(cue.from, () => setSpeech(null), speech.displayMs);
  }

  function startPlayback(playback: Playback): void {
    replaceTimeout('playback', skip, playback.clip.durationMs + CUE_GAP_MS);
    showSpeech(playback);
    setState({ playback });
  }

  function createPlayback(cue: SceneCue): Playback | undefined {
    const clip = findCueClip(cue);
    return clip && { cueNumber: ++cueCount, cue, clip };
  }

  /** Ends the current cue and starts the next one. */
  function skip(): void {
    clearTimeout(timeoutIds.get('playback'));
    const playback = queue.shift();
    if (playback) startPlayback(playback);
    else setState({ playback: null });
  }

  /** Plays `cue` after the waiting cues. A full queue drops its oldest speech, or its oldest cue. */
  function enqueue(cue: SceneCue): void {
    const playback = createPlayback(cue);
    if (!playback) return;
    if (queue.length === MAX_WAITING_CUES) {
      const speechIndex = queue.findIndex(waiting => waiting.cue.type === 'speech');
      queue.splice(Math.max(0, speechIndex), 1);
    }
    if (state.playback) queue.push(playback);
    else startPlayback(playback);
  }

  /** Replaces the current cue. Speech during an action or a gift only shows its bubble. */
  function playNow(cue: SceneCue): void {
    const playback = createPlayback(cue);
    if (!playback) return;
    const isPlayingItem = state.playback !== null && state.playback.cue.type !== 'speech';
    if (cue.type === 'speech' && isPlayingItem) showSpeech(playback);
    else startPlayback(playback);
  }

  function clear(): void {
    timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    queue = [];
    setState(IDLE_STATE);
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { enqueue, playNow, skip, clear, subscribe, getState: () => state };
}

export type ScenePlayer = ReturnType<typeof createScenePlayer>;

import type { Clip } from '../../engine/clips/format/clip';
import {
  findRequestedClip,
  isTapRequest,
  type PlaybackRequest,
  type SceneSide,
} from './playbackRequest';
import { createSpeech, type Speech } from './speech';

const MAX_QUEUED_REQUESTS = 5;

/** The time allowed for rendering between the start of a request and its first frame. */
const PLAYBACK_GAP_MS = 80;

export interface Playback {
  /** Distinguishes two playbacks of the same request. */
  sequenceNumber: number;
  request: PlaybackRequest;
  clip: Clip;
}

interface PlayerState {
  playback: Playback | null;
  speech: Record<SceneSide, Speech | null>;
}

const IDLE_STATE: PlayerState = { playback: null, speech: { partner: null, user: null } };

function getSpokenText(request: PlaybackRequest): string | undefined {
  if (request.type === 'gift') return request.note;
  return request.type === 'speech' ? request.text : undefined;
}

/** Decides which request a `Scene` shows. A request with an unknown item id is ignored. */
export function createScenePlayer() {
  const listeners = new Set<() => void>();
  const timeoutIds = new Map<SceneSide | 'playback', ReturnType<typeof setTimeout>>();
  let state = IDLE_STATE;
  let queue: Playback[] = [];
  let requestCount = 0;
  const speechRequestIds: Partial<Record<SceneSide, string>> = {};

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

  function showSpeech({ request, sequenceNumber }: Playback): void {
    const text = getSpokenText(request);
    if (text === undefined) return;
    const setSpeech = (speech: Speech | null) =>
      setState({ speech: { ...state.speech, [request.from]: speech } });
    const speech = createSpeech(sequenceNumber, text);
    speechRequestIds[request.from] = request.id;
    setSpeech(speech);
    replaceTimeout(request.from, () => setSpeech(null), speech.displayMs);
  }

  function startPlayback(playback: Playback): void {
    replaceTimeout('playback', skip, playback.clip.durationMs + PLAYBACK_GAP_MS);
    showSpeech(playback);
    setState({ playback });
  }

  function createPlayback(request: PlaybackRequest): Playback | undefined {
    const clip = findRequestedClip(request);
    return clip && { sequenceNumber: ++requestCount, request, clip };
  }

  /** Ends the current request and starts the next one. */
  function skip(): void {
    clearTimeout(timeoutIds.get('playback'));
    const playback = queue.shift();
    if (playback) startPlayback(playback);
    else setState({ playback: null });
  }

  /** Plays `request` after the waiting requests. A full queue drops its oldest speech, or its oldest request. */
  function enqueue(request: PlaybackRequest): void {
    const playback = createPlayback(request);
    if (!playback) return;
    if (queue.length === MAX_QUEUED_REQUESTS) {
      const speechIndex = queue.findIndex(waiting => waiting.request.type === 'speech');
      queue.splice(Math.max(0, speechIndex), 1);
    }
    if (state.playback && !isTapRequest(state.playback.request)) queue.push(playback);
    else startPlayback(playback);
  }

  /** Replaces the current request. Speech during an action or a gift only shows its bubble. */
  function playNow(request: PlaybackRequest): void {
    const playback = createPlayback(request);
    if (!playback) return;
    const current = state.playback?.request;
    const isPlayingItem = current && current.type !== 'speech' && !isTapRequest(current);
    if (request.type === 'speech' && isPlayingItem) showSpeech(playback);
    else startPlayback(playback);
  }

  /** Removes the request with this `id` from the queue and the scene, with its speech bubble. */
  function cancel(id: string): void {
    queue = queue.filter(({ request }) => request.id !== id);
    for (const side of ['partner', 'user'] as const) {
      if (speechRequestIds[side] === id) setState({ speech: { ...state.speech, [side]: null } });
    }
    if (state.playback?.request.id === id) skip();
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

  return { enqueue, playNow, skip, cancel, clear, subscribe, getState: () => state };
}

export type ScenePlayer = ReturnType<typeof createScenePlayer>;

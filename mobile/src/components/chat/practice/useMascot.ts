import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import type { EventFields } from '@poppet/core';
import { useCallback, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useCurrentPlayback } from '../../scene/useScenePlayer';
import { getMascotReply } from './mascotReplies';
import { getIntroduction, getTourIndex } from './practiceTour';

const TYPING_DURATION_MS = 900;
const ITEM_DELAY_MS = 400;

interface MascotState {
  sentTypes: EventFields['type'][];
  /** The reply to the user's newest event. It replaces a reply that has not been sent yet. */
  reply: EventFields | null;
  /** What remains to be sent of the current step's introduction. */
  introduction: EventFields[];
}

function addUserEvent(state: MascotState, event: EventFields): MascotState {
  const sentTypes = [...state.sentTypes, event.type];
  const tourIndex = getTourIndex(sentTypes);
  const isNewStep = tourIndex !== getTourIndex(state.sentTypes);
  return {
    sentTypes,
    reply: getMascotReply(event, state.sentTypes.length),
    introduction: isNewStep ? getIntroduction(tourIndex) : state.introduction,
  };
}

function removeNextEvent(state: MascotState): MascotState {
  return state.reply
    ? { ...state, reply: null }
    : { ...state, introduction: state.introduction.slice(1) };
}

/**
 * Produces the mascot's replies and tour events, and passes each to `onSend` while no clip plays.
 */
export function useMascot(player: ScenePlayer, onSend: (event: EventFields) => void) {
  const [state, setState] = useState<MascotState>({ sentTypes: [], reply: null, introduction: [] });
  const sendEvent = useLatestCallback(onSend);
  const isActive = useIsScreenActive();
  const isPlaying = useCurrentPlayback(player) !== null;
  const nextEvent = isActive && !isPlaying ? (state.reply ?? state.introduction[0]) : undefined;
  const isTyping = nextEvent?.type === 'text';

  useEffect(() => {
    if (!nextEvent) return;
    const timer = setTimeout(
      () => {
        setState(removeNextEvent);
        sendEvent(nextEvent);
      },
      isTyping ? TYPING_DURATION_MS : ITEM_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isTyping, nextEvent, sendEvent]);

  const answerEvent = useCallback(
    (event: EventFields) => setState(previousState => addUserEvent(previousState, event)),
    [],
  );
  return { answerEvent, isTyping, tourIndex: getTourIndex(state.sentTypes) };
}

import type { ByRole } from '../world';
import type { ActorFrame, Attention } from './frame';
import { turnHeadToward } from './gaze';
import type { Motion } from './motion';
import { positionActor } from './positionActor';
import { reachGoals } from './reachGoals';
import { sampleBody } from './sampleBody';
import { seekTrack } from './seekTrack';

/** The second pass lets a limb follow a hand or a foot that the first pass moved. */
const SOLVER_PASS_COUNT = 2;

export function sampleActors(
  tracks: Motion['actors'],
  timeMs: number,
  senderAttention?: Attention,
): ByRole<ActorFrame> {
  'worklet';
  const senderPosition = seekTrack(tracks.sender, timeMs);
  const receiverPosition = seekTrack(tracks.receiver, timeMs);
  const actors = {
    sender: positionActor(sampleBody(tracks.sender, senderPosition, timeMs), 1),
    receiver: positionActor(sampleBody(tracks.receiver, receiverPosition, timeMs), -1),
  };
  if (senderAttention) {
    actors.sender = positionActor(turnHeadToward(actors.sender, senderAttention), 1);
  }
  for (let pass = 0; pass < SOLVER_PASS_COUNT; pass++) {
    actors.sender = reachGoals(actors, 'sender', senderPosition);
    actors.receiver = reachGoals(actors, 'receiver', receiverPosition);
  }
  return actors;
}

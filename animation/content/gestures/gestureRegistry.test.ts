import { sampleTestClip } from '../../engine/clips/testing/sampleTestClip';
import { GESTURES } from './gestureRegistry';

it('gives the partner a response to every gesture', () => {
  const unansweredIds = Object.keys(GESTURES).filter(id => !GESTURES[id].receiver?.length);

  expect(unansweredIds).toEqual([]);
});

it.each(['gesture_cry', 'gesture_sigh'])('shows a sad partner at the key moment of %s', id => {
  const { actors } = sampleTestClip(GESTURES[id], GESTURES[id].keyMs);

  expect(actors.receiver.state.pose.expression).toBe('sad');
});

it('plays no gesture with a camera move or a sound', () => {
  const intrusiveIds = Object.keys(GESTURES).filter(
    id => GESTURES[id].camera ?? GESTURES[id].sounds,
  );

  expect(intrusiveIds).toEqual([]);
});

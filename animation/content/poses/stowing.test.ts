import { compileClip } from '../../engine/clips/compiler/compileClip';
import { sampleClip } from '../../engine/clips/sampler/sampleClip';
import { LEAD_HAND } from './hands';
import { createRetrieval, createStowing } from './stowing';

function sampleHeldProp(timeMs) {
  const keyframes = [...createRetrieval(200, { at: LEAD_HAND }), ...createStowing(1500)];
  const props = [{ art: [], size: 100, keyframes }];
  const { motion } = compileClip({ durationMs: 2000, keyMs: 0, sender: [], props });
  return sampleClip(motion, timeMs, 1).sprites[0];
}

it('gives a retrieved prop its full size while it is still behind the body', () => {
  expect(sampleHeldProp(300)).toMatchObject({ scaleX: 1, layer: 'behind' });
});

it('keeps the full size of a stowed prop until it is behind the body', () => {
  expect(sampleHeldProp(1400)).toMatchObject({ scaleX: 1, layer: 'behind' });
});

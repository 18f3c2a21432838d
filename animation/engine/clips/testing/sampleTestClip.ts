import { compileClip } from '../compiler/compileClip';
import { sampleClip } from '../sampler/sampleClip';

export function createTestClip(fields) {
  return { durationMs: 2000, keyMs: 0, sender: [], ...fields };
}

export function sampleTestClip(fields, timeMs, direction = 1) {
  return sampleClip(compileClip(createTestClip(fields)).motion, timeMs, direction);
}

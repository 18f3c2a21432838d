import { targetStage } from '../clips/targets';
import { drawDot } from '../effects/particleArt';
import { createTestClip } from '../testing/sampleTestClip';
import { composeTile } from './composeTile';

const EMPTY_CAST = { sender: [], receiver: [] };

it('leaves a lighting prop out of the tile', () => {
  const keyframes = [{ atMs: 200, holdMs: 1000, at: targetStage(0, -200) }];
  const props = [{ art: drawDot('#000000'), size: 1000, isLighting: true, keyframes }];

  const tile = composeTile(createTestClip({ keyMs: 500, props }), EMPTY_CAST, 1);

  expect(tile).toEqual(composeTile(createTestClip({ keyMs: 500 }), EMPTY_CAST, 1));
});

import { createAvatarLayers } from '../../avatar/avatarLayers';
import { createAvatar } from '../../avatar/testing/avatarFixtures';
import { targetStage } from '../clips/targets';
import { drawDot } from '../effects/particleArt';
import { MOOD_ART } from '../moods/moodRegistry';
import { createTestClip } from '../testing/sampleTestClip';
import { composeTile } from './composeTile';

const EMPTY_CAST = { sender: [], receiver: [] };

it('leaves a lighting prop out of the tile', () => {
  const keyframes = [{ atMs: 200, holdMs: 1000, at: targetStage(0, -200) }];
  const props = [{ art: drawDot('#000000'), size: 1000, isLighting: true, keyframes }];

  const tile = composeTile(createTestClip({ keyMs: 500, props }), EMPTY_CAST, 1);

  expect(tile).toEqual(composeTile(createTestClip({ keyMs: 500 }), EMPTY_CAST, 1));
});

it('gives every mood the same scale and ground line', () => {
  const tiles = Object.values(MOOD_ART).map(mood => composeTile(mood, EMPTY_CAST, 1));

  const sizes = new Set(tiles.map(({ bounds }) => `${bounds.y} ${bounds.width} ${bounds.height}`));

  expect(sizes.size).toBe(1);
});

it('extends the tile to the top of a tall hat', () => {
  const sender = createAvatarLayers(createAvatar({ headwear: 'headwear_wizard_hat' }));

  const { bounds } = composeTile(createTestClip({}), { ...EMPTY_CAST, sender }, 1);

  expect(bounds.y).toBeLessThan(-385);
});

import { createFigure } from '../../content/closet/avatarLayers';
import { createAvatar } from '../../content/closet/testing/avatarFixtures';
import { drawDot } from '../../content/effects/particleArt';
import { MOOD_ART } from '../../content/moods/moodRegistry';
import { targetWorld } from '../clips/format/targets';
import { createTestClip } from '../clips/testing/sampleTestClip';
import { composeTile } from './composeTile';

const FIGURES = { sender: createFigure(null), receiver: createFigure(null) };

it('leaves a lighting prop out of the tile', () => {
  const keyframes = [{ atMs: 200, holdMs: 1000, at: targetWorld(0, -200) }];
  const props = [{ art: drawDot('#000000'), size: 1000, isLighting: true, keyframes }];

  const tile = composeTile(createTestClip({ keyMs: 500, props }), FIGURES, 1);

  expect(tile).toEqual(composeTile(createTestClip({ keyMs: 500 }), FIGURES, 1));
});

it('gives every mood the same scale and ground line', () => {
  const tiles = Object.values(MOOD_ART).map(loadMood => composeTile(loadMood(), FIGURES, 1));

  const sizes = new Set(tiles.map(({ bounds }) => `${bounds.y} ${bounds.width} ${bounds.height}`));

  expect(sizes.size).toBe(1);
});

it('extends the tile to the top of a tall hat', () => {
  const sender = createFigure(createAvatar({ headwear: 'headwear_wizard_hat' }));

  const { bounds } = composeTile(createTestClip({}), { ...FIGURES, sender }, 1);

  expect(bounds.y).toBeLessThan(-385);
});

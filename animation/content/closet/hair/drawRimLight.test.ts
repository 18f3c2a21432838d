import { fillPath } from '../../../engine/shapes/namedShapes';
import { createHatMaterial } from '../palette';
import { HAIR_RAMPS } from '../ramps';
import { drawRimLight } from './drawRimLight';

const HAIR_SHAPES = [fillPath('M0 0H9V9Z', '#000000'), fillPath('M1 1H2V2Z', '#FFFFFF', 0.5)];

describe('drawRimLight', () => {
  it('outlines the opaque shapes of black hair', () => {
    const rims = drawRimLight(HAIR_SHAPES, createHatMaterial(HAIR_RAMPS.black));

    expect(rims).toMatchObject([{ d: 'M0 0H9V9Z', strokeWidth: 4 }]);
  });

  it('draws nothing for brown hair', () => {
    expect(drawRimLight(HAIR_SHAPES, createHatMaterial(HAIR_RAMPS.brown))).toEqual([]);
  });
});

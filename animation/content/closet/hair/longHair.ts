import { mirrorPath } from '../../../engine/shapes/paths';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawHairSection, drawLooseHair, drawScalp } from './hairShading';
import { SCALPS } from './scalps';

export const LONG_HAIR: PartsById<HairArt> = {
  hair_waves: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline:
        'M-73 -30C-80 -8 -94 10 -89 34C-85 54 -102 66 -98 88C-96 104 -86 110 -78 110Q-66 126 -44 114H44Q66 126 78 110C86 110 96 104 98 88C102 66 85 54 89 34C94 10 80 -8 73 -30Z',
      strands: mirrorPath('M80 32Q76 48 84 64M84 64Q92 88 78 109M68 58Q78 86 60 112'),
      highlights: mirrorPath('M82 2Q88 18 84 34M88 62Q97 80 90 98M75 62Q83 84 73 102'),
    }),
    ...drawScalp(hair, SCALPS.sidePart),
  }),
  hair_straight: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline:
        'M-73 -30C-86 10 -82 70 -86 124Q-64 134 -36 130H36Q64 134 86 124C82 70 86 10 73 -30Z',
      strands: mirrorPath('M74 36Q74 84 76 127M62 60Q62 96 63 130'),
      highlights: mirrorPath('M79 34Q79 64 80 96M68 62Q68 88 69 114'),
    }),
    ...drawScalp(hair, SCALPS.centerPart),
  }),
  hair_bob: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline: 'M-73 -30C-92 16 -98 74 -54 74H54C98 74 92 16 73 -30Z',
      strands: mirrorPath('M77 8Q84 50 64 70'),
      highlights: mirrorPath('M81 8Q88 36 80 56'),
    }),
    ...drawScalp(hair, {
      outline: HAIRLINES.bluntBangs,
      strands: `M17 -35Q16 -54 10 -68M-28 -26Q-28 -44 -22 -60${mirrorPath('M59 -21Q56 -46 42 -62M68 -16Q80 22 66 52')}`,
      highlights: SCALPS.wispyBangs.highlights + mirrorPath('M76 -6Q84 20 78 40'),
    }),
    // The side locks reach below the jaw, where their shadow would leave the face.
    shadowPath: 'M-64 -40H64V-20Q0 -29 -64 -20Z',
  }),
  hair_shag: ({ hair }) => ({
    volume: drawHairSection(hair, {
      outline:
        'M-76 -20Q-86 -22 -92 -30Q-80 -34 -76 -52Q-60 -88 -12 -86Q-8 -96 4 -100Q2 -92 8 -86Q58 -88 76 -52Q80 -34 92 -30Q86 -22 76 -20Z',
      strands: mirrorPath('M56 -68Q74 -52 80 -26'),
      highlights: 'M-68 -56Q-54 -78 -28 -81',
    }),
    hanging: drawLooseHair(hair, {
      outline:
        'M-73 -30Q-80 0 -96 12Q-88 18 -82 16Q-82 36 -94 48Q-84 54 -74 48Q-72 68 -82 84Q-66 86 -58 76Q-54 90 -36 92H36Q54 90 58 76Q66 86 82 84Q72 68 74 48Q84 54 94 48Q82 36 82 16Q88 18 96 12Q80 0 73 -30Z',
      strands: mirrorPath('M74 49Q70 42 70 32M58 77Q54 66 56 54'),
      highlights: mirrorPath('M78 -6Q82 6 88 11M77 30Q79 42 86 47M66 54Q66 70 73 80'),
    }),
    ...drawScalp(hair, SCALPS.choppyBangs),
    extraHeight: 5,
  }),
};

import { mirrorPath } from '../../../engine/shapes/paths';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawLooseHair, drawScalp } from './hairShading';
import { HAT_FRINGES } from './hatFringes';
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
  hair_lob: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline:
        'M-73 -30C-88 6 -86 50 -82 72Q-80 84 -88 92Q-62 102 -38 90H38Q62 102 88 92Q80 84 82 72C86 50 88 6 73 -30Z',
      strands: mirrorPath('M74 36Q70 72 78 93M60 58Q56 78 62 95'),
      highlights: mirrorPath('M80 30Q79 54 77 72M66 58Q64 74 68 88'),
    }),
    ...drawScalp(hair, {
      outline: HAIRLINES.sweptLock,
      strands:
        'M-30 -50Q-32 -62 -27 -75M-20 -52Q44 -44 66 6M4 -64Q78 -44 72 50M-40 -48Q-66 -34 -73 -6',
      highlights:
        'M-18 -70Q28 -76 58 -44M-8 -56Q30 -52 52 -28M76 -8Q82 20 77 48M-66 -36Q-56 -58 -40 -66',
    }),
    shadowPath: HAIRLINES.pulledBack,
  }),
  hair_long_bangs: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline:
        'M-73 -30C-90 10 -88 80 -80 138Q-58 144 -36 140H36Q58 144 80 138C88 80 90 10 73 -30Z',
      strands: mirrorPath('M76 36Q77 90 71 139M62 60Q63 100 58 141'),
      highlights: mirrorPath('M81 30Q83 64 80 100M69 66Q70 92 66 122'),
    }),
    ...drawScalp(hair, SCALPS.wispyBangs),
  }),
  hair_mullet: ({ hair }) => ({
    hanging: drawLooseHair(hair, {
      outline:
        'M-64 16Q-64 56 -82 72Q-74 78 -66 74Q-68 88 -76 98Q-52 102 -36 90H36Q52 102 76 98Q68 88 66 74Q74 78 82 72Q64 56 64 16Z',
      strands: mirrorPath('M66 74Q58 64 57 48M48 62Q48 84 60 97'),
      highlights: mirrorPath('M63 46Q65 62 74 71M55 72Q58 86 66 94'),
    }),
    scalp: drawFade(hair, 1, 0.4),
    crown: drawHairSection(hair, {
      outline:
        'M-62 -26C-76 -60 -52 -86 -22 -87L-24 -94Q-10 -88 0 -89C46 -94 78 -64 62 -26L52 -36L44 -24L32 -37L20 -24L10 -37L-4 -23L-14 -37L-28 -25L-36 -38L-48 -26L-53 -36Z',
      strands:
        'M-36 -38Q-36 -58 -24 -74M-14 -37Q-14 -60 -6 -78M10 -37Q14 -58 10 -76M32 -37Q38 -56 28 -74',
      highlights: 'M-52 -44Q-50 -66 -36 -76M-25 -42Q-24 -62 -16 -74M-2 -42Q0 -60 2 -74',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.crop),
    hasClippedSides: true,
    extraHeight: 8,
  }),
};

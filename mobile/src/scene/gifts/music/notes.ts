import type { Shape } from '../../../art/shape';
import { EFFECTS } from '../../effects/effects';

function drawNote(color: string): Shape[] {
  const d = 'M-4 -44Q34 -40 34 -6Q22 -20 8 -20V24C8 50 -38 52 -38 28C-38 12 -18 4 -4 10Z';
  return [
    { type: 'path', d, stroke: '#FFFFFF', strokeWidth: 9 },
    { type: 'path', d, fill: color },
  ];
}

/** The white outline keeps the notes visible against both day and night skies. */
export const BRIGHT_NOTES = {
  ...EFFECTS.risingNotes,
  particles: ['#FF3D7F', '#6C63FF', '#FF9A1F', '#12B886'].map(drawNote),
};

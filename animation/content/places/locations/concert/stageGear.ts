import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { createSideLitGradient, fillCircle, fillEllipse, WHITE } from '../../scenery/primitives';
import { copyShapes } from '../../scenery/repetition';

const CHROME_COLOR = '#C4C7E6';

export function drawSpeakerStack(transform: Transform): Shape {
  const cabinet: Shape[] = [
    {
      type: 'rect',
      x: -25,
      y: -50,
      width: 50,
      height: 50,
      rx: 4,
      fill: '#1F1A3D',
      stroke: '#574C9A',
      strokeWidth: 1.6,
    },
    fillCircle({ x: 0, y: -21, r: 17 }, { top: '#FF6FC9', bottom: '#4FC9FF' }),
    fillCircle({ x: 0, y: -21, r: 15.4 }, { top: '#0C0920', bottom: '#3D356E' }),
    fillCircle({ x: 0, y: -21, r: 5.5 }, { top: '#7F75BF', bottom: '#1F1A3D' }),
    strokePath('M-17 -42v.1M17 -42v.1', '#574C9A', 6),
  ];
  return transformShapes(transform, [
    copyShapes(cabinet, [{}, { y: -51, scale: 0.92 }, { y: -98, scale: 0.72 }]),
  ]);
}

export function drawDrumKit(transform: Transform): Shape {
  const shell = createSideLitGradient('#FF6F8F', '#C92A5F');
  const side = [
    strokePath('M38 -56V-8l-7 8M38 -8l7 8M14 -6l5 6', CHROME_COLOR, 1.2),
    transformShapes({ x: 38, y: -56, rotate: -12 }, [
      fillPath('M-15 0Q0 -6 15 0Q0 3 -15 0Z', { top: '#FFF0A8', bottom: '#E8A53A' }),
    ]),
    fillPath('M19 -28H36V-12Q28 -9 19 -12ZM2 -49H19V-38Q10 -35 2 -38Z', shell),
    fillEllipse({ x: 27.5, y: -28, rx: 9, ry: 2.4 }, '#F5F0FF'),
    fillEllipse({ x: 10.5, y: -49, rx: 9, ry: 2.6 }, '#F5F0FF'),
  ];
  return transformShapes(transform, [
    ...addMirrorImage(side),
    fillCircle({ x: 0, y: -19, r: 19 }, shell),
    fillCircle({ x: 0, y: -19, r: 15.5 }, { top: WHITE, bottom: '#D6CFF5' }),
    fillPath('M3 -31L-7 -17H-1L-3 -7L7 -22H1Z', '#6258F5'),
  ]);
}

export function drawElectricGuitar(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath(
      'M0 0C-18 0 -14 -14 -9 -18Q-13 -26 -8 -33Q-5 -25 0 -26Q5 -24 8 -29Q12 -24 9 -18C14 -14 18 0 0 0Z',
      { top: '#5FF0E0', bottom: '#1FA3C9' },
    ),
    fillPath('M-5 -22H5L8 -9Q0 -5 -5 -10Z', WHITE),
    fillPath('M-1.8 -20V-58L-3 -68Q4 -70 4 -63L1.8 -58V-20Z', '#F0C48F'),
    strokePath('M-3 -17h6M-3 -12h6M-3 -6h6', '#1F1A3D', 1.5),
  ]);
}

export function drawMicrophoneStand(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 -70V-6M-10 0L0 -6L10 0', CHROME_COLOR, 1.8),
    strokePath('M4 -68L-6 -75', '#8F86D9', 3.6),
    fillCircle({ x: -9, y: -77, r: 4.4 }, { top: WHITE, bottom: '#8F92BD' }),
  ]);
}

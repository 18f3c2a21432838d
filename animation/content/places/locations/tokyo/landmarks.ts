import type { ColorRamp } from '../../../../engine/shapes/gradients';
import { fillPath, strokePath } from '../../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../../engine/shapes/shape';
import { addMirrorImage, transformShapes } from '../../../../engine/shapes/transforms';
import { applyLight, showAtNight } from '../../scenery/lighting';
import { drawGlow, LAMPLIGHT } from '../../scenery/primitives';
import { copyShapes, groupShapes } from '../../scenery/repetition';

const VERMILION = { top: '#FF6A4D', bottom: '#D9363A' };

export function drawMountFuji(rockColors: ColorRamp, snowColors: ColorRamp): Shape {
  return groupShapes([
    fillPath('M10 196Q128 140 176 46L186 48L195 45L204 48L214 46Q262 140 380 196Z', rockColors),
    fillPath(
      'M150 88Q165 67 176 46L186 48L195 45L204 48L214 46Q225 67 240 88L227 82L226 98L212 84L205 104L194 86L182 101L178 84L163 97L165 81Z',
      snowColors,
    ),
    fillPath('M204 48L214 46Q262 140 380 196H262Q216 130 204 48Z', '#3A3A9A', 0.13),
  ]);
}

export function drawPagoda(transform: Transform, light: string, isNight: boolean): Shape {
  const story = [
    applyLight(light, [
      fillPath('M-20 0V-24H20V0Z', VERMILION),
      strokePath('M-24 -5H24M-24 -5V0M24 -5V0', '#B02A38', 1.4),
      fillPath('M-36 -22H36L21 -16H-21Z', '#9C2638'),
      fillPath('M-40 -27Q-24 -25 -14 -35H14Q24 -25 40 -27Q37 -20 28 -20H-28Q-37 -20 -40 -27Z', {
        top: '#62789A',
        bottom: '#34405F',
      }),
    ]),
    fillPath('M-15 -7v-8h7v8zM-3.5 -7v-8h7v8zM8 -7v-8h7v8z', isNight ? LAMPLIGHT : '#FFF1DC'),
  ];
  return transformShapes(transform, [
    strokePath('M0 -128V-156M-4 -137H4M-3.5 -141H3.5M-3 -145H3M-2 -149H2', '#F2B84B', 1.6),
    copyShapes(story, [
      {},
      { y: -31, scale: 0.91 },
      { y: -59, scale: 0.82 },
      { y: -85, scale: 0.73 },
      { y: -108, scale: 0.66 },
    ]),
  ]);
}

export function drawTokyoTower(transform: Transform, isNight: boolean): Shape {
  return transformShapes(transform, [
    showAtNight(isNight, [drawGlow({ x: 0, y: -70, r: 46, ry: 92 }, '#FF9A4D', 0.55)]),
    fillPath(
      'M-.8 -160H.8L3 -120Q7 -44 30 0H19Q0 -34 -19 0H-30Q-7 -44 -3 -120Z',
      isNight ? { top: '#FFC15E', bottom: '#FF7A3D' } : VERMILION,
    ),
    fillPath(
      'M-1.6 -146H1.6L2.2 -135H-2.2ZM-4.2 -104H4.2L5.6 -91H-5.6ZM-12.4 -50H12.4L15.2 -39H-15.2ZM-6 -122H6V-115H-6ZM-13 -76H13L11 -64H-11Z',
      '#FFF7EE',
    ),
    ...addMirrorImage([
      strokePath(
        'M-3 -114L4 -103L-5 -91L6 -78M-9 -62L12 -50L-15 -38L18 -26H-18',
        '#8A1F2E',
        0.7,
        0.5,
      ),
    ]),
    strokePath('M-9 -71H9M-3.5 -118.5H3.5', '#5A76A8', 2.2),
  ]);
}

export function drawToriiGate(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M-23 0L-20 -54H-15L-16 0ZM23 0L20 -54H15L16 0Z', VERMILION),
    fillPath(
      'M-28 -44H28V-39H-28ZM-2.5 -53H2.5V-44H-2.5ZM-31 -58Q0 -54 31 -58L29 -52Q0 -49 -29 -52Z',
      VERMILION,
    ),
    fillPath(
      'M-36 -64Q0 -57 36 -64L33 -57Q0 -53 -33 -57ZM-24 1V-7H-15V1ZM24 1V-7H15V1Z',
      '#33304F',
    ),
  ]);
}

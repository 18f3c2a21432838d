import type { LivePose } from './livePose';
import { EXPRESSIONS, type Expression } from './pose';

export interface FaceVariant {
  expression: Expression;
  isBlinking: boolean;
}

export function getFaceCellIndex(expression: Expression, isBlinking: boolean): number {
  'worklet';
  return EXPRESSIONS.indexOf(expression) * 2 + Number(isBlinking);
}

/** Images load asynchronously, so this falls back to the closest cell in `loadedIndexes`. */
export function selectFaceCell({ pose, isBlinking }: LivePose, loadedIndexes: number[]): number {
  'worklet';
  const exactIndex = getFaceCellIndex(pose.expression, isBlinking);
  if (loadedIndexes.includes(exactIndex)) return exactIndex;
  const openIndex = getFaceCellIndex(pose.expression, false);
  return loadedIndexes.includes(openIndex) ? openIndex : getFaceCellIndex('neutral', false);
}

/** An avatar blinks only at rest, which halves the number of images that a clip loads. */
export function listFaceVariants(resting: Expression[], acting: Expression[]): FaceVariant[] {
  const expressions = new Set<Expression>(['neutral', ...resting, ...acting]);
  return [
    ...[...new Set(resting)].map(expression => ({ expression, isBlinking: true })),
    ...[...expressions].map(expression => ({ expression, isBlinking: false })),
  ];
}

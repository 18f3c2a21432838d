import { getHeadView, type Expression, type Gaze, type HeadView, type Pose } from './pose';

export interface FaceVariant {
  expression: Expression;
  view: HeadView;
  gaze: Gaze;
  isBlinking: boolean;
}

/** The position of a drawing in a grid. */
export interface Cell {
  column: number;
  row: number;
}

/** Their eyes are closed or are symbols, so one drawing serves every gaze. */
const EXPRESSIONS_WITHOUT_GAZE: Expression[] = [
  'laughing',
  'content',
  'hurt',
  'loving',
  'crying',
  'asleep',
  'kissing',
  'shouting',
  'chewing',
  'dizzy',
  'starstruck',
];

export function getFaceVariant(pose: Pose, isBlinking: boolean): FaceVariant {
  'worklet';
  const { expression } = pose;
  const hasGaze = !EXPRESSIONS_WITHOUT_GAZE.includes(expression);
  return {
    expression,
    view: getHeadView(pose),
    gaze: hasGaze && !isBlinking ? pose.gaze : 'natural',
    isBlinking: hasGaze && isBlinking,
  };
}

export function getFaceKey({ expression, view, gaze, isBlinking }: FaceVariant): string {
  'worklet';
  return `${expression} ${view} ${isBlinking ? 'blink' : gaze}`;
}

export function getNeutralFace(view: HeadView): FaceVariant {
  'worklet';
  return { expression: 'neutral', view, gaze: 'natural', isBlinking: false };
}

/** Returns the key that stands for any gaze of the expression. */
export function getExpressionKey({ expression, view }: FaceVariant): string {
  'worklet';
  return `${expression} ${view}`;
}

/**
 * Images load asynchronously, so this falls back to the closest face in `loadedCells`, which is
 * indexed by face key and by expression key.
 */
export function findLoadedCell(
  pose: Pose,
  isBlinking: boolean,
  loadedCells: Record<string, Cell>,
): Cell | undefined {
  'worklet';
  const open = getFaceVariant(pose, false);
  return (
    loadedCells[getFaceKey(getFaceVariant(pose, isBlinking))] ??
    loadedCells[getFaceKey(open)] ??
    loadedCells[getFaceKey({ ...open, gaze: 'natural' })] ??
    loadedCells[getExpressionKey(open)] ??
    loadedCells[getFaceKey(getNeutralFace(open.view))]
  );
}

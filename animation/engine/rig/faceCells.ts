import {
  EXPRESSIONS,
  GAZES,
  getHeadView,
  HEAD_VIEWS,
  type Expression,
  type Gaze,
  type HeadView,
  type Pose,
} from './pose';

export interface FaceVariant {
  expression: Expression;
  view: HeadView;
  gaze: Gaze;
  isBlinking: boolean;
}

/** The position of a drawing in a grid, of which only the needed cells are filled. */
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

export function getFaceCell({ expression, view, gaze, isBlinking }: FaceVariant): Cell {
  'worklet';
  const eyeIndex = isBlinking ? GAZES.length : GAZES.indexOf(gaze);
  return {
    column: EXPRESSIONS.indexOf(expression),
    row: eyeIndex * HEAD_VIEWS.length + HEAD_VIEWS.indexOf(view),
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

/** Images load asynchronously, so this falls back to the closest face in `loadedKeys`. */
export function selectLoadedFace(
  pose: Pose,
  isBlinking: boolean,
  loadedKeys: string[],
): FaceVariant {
  'worklet';
  const open = getFaceVariant(pose, false);
  const candidates = [
    getFaceVariant(pose, isBlinking),
    open,
    { ...open, gaze: 'natural' as const },
  ];
  return (
    candidates.find(variant => loadedKeys.includes(getFaceKey(variant))) ??
    getNeutralFace(open.view)
  );
}

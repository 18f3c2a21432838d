import { EMOTION_POSES } from './emotionPoses';
import { GESTURE_POSES } from './gesturePoses';
import { MOVEMENT_POSES } from './movementPoses';
import { SLAPSTICK_POSES } from './slapstickPoses';

export const POSES = { ...MOVEMENT_POSES, ...GESTURE_POSES, ...EMOTION_POSES, ...SLAPSTICK_POSES };

import type { Pose } from './pose';

export interface LivePose {
  pose: Pose;
  isBlinking: boolean;
}

import { getCachedValue } from '@poppet/core';
import type { Point } from '../shapes/shape';
import { transformPoint } from '../shapes/transforms';
import { PART_ANCHORS, type BoneAnchor, type BoneAnchorName } from './anchors';
import { createLimbWarp, createTrunkWarp } from './bodyWarps';
import { createHeadWarp, getHeadTransform } from './headWarps';
import type { BodyView, HeadView } from './pose';
import { DEFAULT_BUILD, TURNED_BODY_WIDTH, type BodyShape, type Build } from './proportions';
import type { Rig } from './rig';

const SHOULDER_Y = -70;
const SHOULDER_XS = { front: { lead: 30, rear: -30 }, threeQuarter: { lead: 23, rear: -25 } };
const HIP_X = 17;
const ARM_SPREAD_DEGREES_PER_WIDTH = 24;

/** These mark the volume of the head, which a turn does not move. */
const AXIS_ANCHORS = ['aboveHead', 'headTop', 'head'];

const rigsByKey = new Map<string, Rig>();

function warpAnchor(
  name: string,
  anchor: BoneAnchor,
  { face, body }: Build,
  view: HeadView,
): Point {
  switch (anchor.bone) {
    case 'head':
    case 'face': {
      const warp = createHeadWarp(face, AXIS_ANCHORS.includes(name) ? 'front' : view);
      return transformPoint(warp.mapPoint(anchor), getHeadTransform(face));
    }
    case 'torso':
    case 'root':
      return createTrunkWarp(body, view).mapPoint(anchor);
    default:
      return createLimbWarp(body, 'shin').mapPoint(anchor);
  }
}

function warpAnchors(build: Build, view: HeadView) {
  const entries = Object.entries(PART_ANCHORS).map(([name, anchor]) => [
    name,
    { bone: anchor.bone, ...warpAnchor(name, anchor, build, view) },
  ]);
  return Object.fromEntries(entries) as Record<BoneAnchorName, BoneAnchor>;
}

function locateJoints({ shoulderWidth, hipWidth }: BodyShape, view: BodyView) {
  const hipX = HIP_X * hipWidth * (view === 'front' ? 1 : 2 * TURNED_BODY_WIDTH - 1);
  return {
    leadShoulder: { x: SHOULDER_XS[view].lead * shoulderWidth, y: SHOULDER_Y },
    rearShoulder: { x: SHOULDER_XS[view].rear * shoulderWidth, y: SHOULDER_Y },
    leadHip: { x: hipX, y: 2 },
    rearHip: { x: -hipX, y: 2 },
  };
}

/** Returns the same object for equal builds. */
export function getRig(build: Build): Rig {
  const { body } = build;
  const key = JSON.stringify(build);
  return getCachedValue(rigsByKey, key, () => ({
    key,
    faceWidth: build.face.width,
    armSpreadDegrees:
      Math.max(0, body.hipWidth - body.shoulderWidth) * ARM_SPREAD_DEGREES_PER_WIDTH,
    joints: {
      front: locateJoints(body, 'front'),
      threeQuarter: locateJoints(body, 'threeQuarter'),
    },
    anchors: {
      front: warpAnchors(build, 'front'),
      threeQuarter: warpAnchors(build, 'threeQuarter'),
      overShoulder: warpAnchors(build, 'overShoulder'),
    },
  }));
}

export const DEFAULT_RIG = getRig(DEFAULT_BUILD);

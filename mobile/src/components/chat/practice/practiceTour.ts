import { MASCOT_NAME } from '@poppet/animation/content/mascot';
import { createTextContent, type EventFields } from '@poppet/core';
import type { DrawerKind } from '../drawer/drawerItems';

type EventTypes = readonly EventFields['type'][];

export interface TourStep {
  /** What the mascot sends when the step starts. */
  introduction: EventFields[];
  buttonLabel: string;
  /** The button sends an event, or opens a tab of the drawer. */
  command: EventFields | DrawerKind;
  isDone: (sentTypes: EventTypes) => boolean;
}

export const TOUR_STEPS: TourStep[] = [
  {
    introduction: [],
    buttonLabel: `Poke ${MASCOT_NAME}`,
    command: { type: 'action', itemId: 'action_poke' },
    isDone: types => types.includes('action'),
  },
  {
    introduction: [createTextContent('We act out words too. Say hi!')],
    buttonLabel: 'Say hi',
    command: createTextContent(`Hi ${MASCOT_NAME}!`),
    isDone: types => types.includes('text') || types.includes('emoji'),
  },
  {
    introduction: [createTextContent('The ✨ button has lots more. Try one!')],
    buttonLabel: 'Pick an action',
    command: 'action',
    isDone: types => types.filter(type => type === 'action').length > 1,
  },
  {
    introduction: [
      { type: 'mood', itemId: 'mood_excited' },
      createTextContent("That's my mood. What's yours?"),
    ],
    buttonLabel: 'Pick a mood',
    command: 'mood',
    isDone: types => types.includes('mood'),
  },
  {
    introduction: [
      { type: 'place', itemId: 'place_paris' },
      createTextContent('Ta-da, Paris! Where to next?'),
    ],
    buttonLabel: 'Pick a place',
    command: 'place',
    isDone: types => types.includes('place'),
  },
];

const CONCLUSION = [createTextContent("That's it! Now try it on a real friend.")];

/** Returns the index of the first step that is not done, or the number of steps after the last. */
export function getTourIndex(sentTypes: EventTypes): number {
  const index = TOUR_STEPS.findIndex(({ isDone }) => !isDone(sentTypes));
  return index === -1 ? TOUR_STEPS.length : index;
}

export function getIntroduction(tourIndex: number): EventFields[] {
  return TOUR_STEPS[tourIndex]?.introduction ?? CONCLUSION;
}

import type { LazyRegistry } from '../lazyRegistry';
import type { ActionArt } from './actionArt';
import { AFFECTIONATE_ACTION_ART } from './affectionate/affectionateRegistry';
import { CELEBRATORY_ACTION_ART } from './celebratory/celebratoryRegistry';
import { EVERYDAY_ACTION_ART } from './everyday/everydayRegistry';
import { PLAYFUL_ACTION_ART } from './playful/playfulRegistry';
import { UNFRIENDLY_ACTION_ART } from './unfriendly/unfriendlyRegistry';

export const ACTION_ART: LazyRegistry<ActionArt> = {
  ...AFFECTIONATE_ACTION_ART,
  ...PLAYFUL_ACTION_ART,
  ...EVERYDAY_ACTION_ART,
  ...CELEBRATORY_ACTION_ART,
  ...UNFRIENDLY_ACTION_ART,
};

import { AVATAR_COLOR_IDS, type ProfileEndpoints } from '@poppet/core';
import { z } from 'zod';
import { checkDisplayName, updateDisplayName } from '../../services/profiles/displayNames';
import { saveAvatar } from '../../services/profiles/saveAvatar';
import { setMood } from '../../services/users/moods';
import type { CallableDefinitions } from './callableDefinition';
import { identifier } from './fieldSchemas';

const avatar = z.object({
  slots: z.object({
    skin: identifier,
    eyes: identifier,
    nose: identifier,
    mouth: identifier,
    hair: identifier,
    top: identifier,
    bottom: identifier,
    headwear: identifier.nullable(),
    facialHair: identifier.nullable(),
    glasses: identifier.nullable(),
  }),
  colors: z.object({
    hair: z.enum(AVATAR_COLOR_IDS.hair),
    eyes: z.enum(AVATAR_COLOR_IDS.eyes),
    top: z.enum(AVATAR_COLOR_IDS.top),
    bottom: z.enum(AVATAR_COLOR_IDS.bottom),
  }),
});

export const PROFILE_CALLABLES: CallableDefinitions<ProfileEndpoints> = {
  checkDisplayName: {
    schema: z.object({ displayName: z.string() }),
    publicService: checkDisplayName,
  },
  updateDisplayName: { schema: z.object({ displayName: z.string() }), service: updateDisplayName },
  saveAvatar: { schema: z.object({ avatar }), service: saveAvatar },
  setMood: { schema: z.object({ itemId: identifier.nullable() }), service: setMood },
};

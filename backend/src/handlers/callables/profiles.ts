import { AVATAR_COLOR_IDS, upgradeAvatar, type ProfileEndpoints } from '@poppet/core';
import { z } from 'zod';
import { checkDisplayName, updateDisplayName } from '../../services/profiles/displayNames';
import { saveAvatar } from '../../services/profiles/saveAvatar';
import { setMood } from '../../services/users/moods';
import type { CallableDefinitions } from './callableDefinition';
import { identifier } from './fieldSchemas';

const MAX_FACE_DETAIL_COUNT = 32;

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const avatar = z
  .object({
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
      // An app of format version 1 sends none of the optional fields.
      faceShape: identifier.optional(),
      bodyShape: identifier.optional(),
      eyebrows: identifier.optional(),
      shoes: identifier.optional(),
      makeup: identifier.nullish(),
      earwear: identifier.nullish(),
      faceDetails: z
        .array(identifier)
        .max(MAX_FACE_DETAIL_COUNT)
        .refine(hasNoDuplicates, 'Duplicate item id')
        .optional(),
    }),
    colors: z.object({
      hair: z.enum(AVATAR_COLOR_IDS.hair),
      eyes: z.enum(AVATAR_COLOR_IDS.eyes),
      top: z.enum(AVATAR_COLOR_IDS.top),
      bottom: z.enum(AVATAR_COLOR_IDS.bottom),
      headwear: z.enum(AVATAR_COLOR_IDS.headwear).nullish(),
      shoes: z.enum(AVATAR_COLOR_IDS.shoes).nullish(),
      facialHair: z.enum(AVATAR_COLOR_IDS.facialHair).nullish(),
      glasses: z.enum(AVATAR_COLOR_IDS.glasses).nullish(),
      makeup: z.enum(AVATAR_COLOR_IDS.makeup).nullish(),
    }),
  })
  .transform(upgradeAvatar);

export const PROFILE_CALLABLES: CallableDefinitions<ProfileEndpoints> = {
  checkDisplayName: {
    schema: z.object({ displayName: z.string() }),
    publicService: checkDisplayName,
  },
  updateDisplayName: { schema: z.object({ displayName: z.string() }), service: updateDisplayName },
  saveAvatar: { schema: z.object({ avatar }), service: saveAvatar },
  setMood: { schema: z.object({ itemId: identifier.nullable() }), service: setMood },
};

import { AVATAR_COLOR_IDS, upgradeAvatar } from '@poppet/core';
import { z } from 'zod';
import { identifier } from './fieldSchemas';

const MAX_FACE_DETAIL_COUNT = 32;

const faceDetails = z
  .array(identifier)
  .max(MAX_FACE_DETAIL_COUNT)
  .refine(itemIds => new Set(itemIds).size === itemIds.length, 'Duplicate item id');

/** An app of format version 1 sends none of the optional fields. */
export const avatar = z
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
      faceShape: identifier.optional(),
      bodyShape: identifier.optional(),
      eyebrows: identifier.optional(),
      shoes: identifier.optional(),
      makeup: identifier.nullish(),
      earwear: identifier.nullish(),
      faceDetails: faceDetails.optional(),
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

export const outfit = z.object({
  slots: z.object({
    top: identifier,
    bottom: identifier,
    shoes: identifier,
    headwear: identifier.nullable(),
  }),
  colors: z.object({
    top: z.enum(AVATAR_COLOR_IDS.top),
    bottom: z.enum(AVATAR_COLOR_IDS.bottom),
    shoes: z.enum(AVATAR_COLOR_IDS.shoes).nullable(),
    headwear: z.enum(AVATAR_COLOR_IDS.headwear).nullable(),
  }),
});

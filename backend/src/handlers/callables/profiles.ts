import type { ProfileEndpoints } from '@poppet/core';
import { z } from 'zod';
import { checkDisplayName, updateDisplayName } from '../../services/profiles/displayNames';
import { deleteOutfit, saveOutfit } from '../../services/profiles/outfits';
import { saveAvatar } from '../../services/profiles/saveAvatar';
import { setMood } from '../../services/users/moods';
import { avatar, outfit } from './avatarSchemas';
import type { CallableDefinitions } from './callableDefinition';
import { identifier } from './fieldSchemas';

export const PROFILE_CALLABLES: CallableDefinitions<ProfileEndpoints> = {
  checkDisplayName: {
    schema: z.object({ displayName: z.string() }),
    publicService: checkDisplayName,
  },
  updateDisplayName: { schema: z.object({ displayName: z.string() }), service: updateDisplayName },
  saveAvatar: { schema: z.object({ avatar }), service: saveAvatar },
  saveOutfit: { schema: z.object({ outfit }), service: saveOutfit },
  deleteOutfit: { schema: z.object({ outfit }), service: deleteOutfit },
  setMood: { schema: z.object({ itemId: identifier.nullable() }), service: setMood },
};

import { type ProfileEndpoints, MAX_EMAIL_LENGTH } from '@poppet/core';
import { z } from 'zod';
import { requireInviterId } from '../../services/invites/referrals';
import { checkDisplayName, updateDisplayName } from '../../services/profiles/displayNames';
import { deleteOutfit, saveOutfit } from '../../services/profiles/outfits';
import { saveAvatar } from '../../services/profiles/saveAvatar';
import { setMood } from '../../services/users/moods';
import { avatar, outfit } from './avatarSchemas';
import type { CallableDefinitions } from './callableDefinition';
import { identifier, makeOptional } from './fieldSchemas';

export const PROFILE_CALLABLES: CallableDefinitions<ProfileEndpoints> = {
  checkDisplayName: {
    schema: z.object({
      displayName: z.string(),
      inviterName: makeOptional(z.string().max(MAX_EMAIL_LENGTH)),
    }),
    async publicService(context, userId, request, client) {
      const response = await checkDisplayName(context, userId, request, client);
      if (request.inviterName) await requireInviterId(context, request.inviterName);
      return response;
    },
  },
  updateDisplayName: { schema: z.object({ displayName: z.string() }), service: updateDisplayName },
  saveAvatar: { schema: z.object({ avatar }), service: saveAvatar },
  saveOutfit: { schema: z.object({ outfit }), service: saveOutfit },
  deleteOutfit: { schema: z.object({ outfit }), service: deleteOutfit },
  setMood: { schema: z.object({ itemId: identifier.nullable() }), service: setMood },
};

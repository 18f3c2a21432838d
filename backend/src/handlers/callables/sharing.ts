import { MAX_EVENT_BODY_LENGTH, type SharingEndpoints } from '@poppet/core';
import { z } from 'zod';
import { acceptInvite } from '../../services/invites/acceptInvite';
import {
  getInviteLink,
  getInvitePreview,
  revokeInviteLinks,
} from '../../services/invites/inviteLinks';
import { exportClip } from '../../services/pictures/exportClip';
import { FULL_CPU_OPTIONS } from '../functionOptions';
import type { CallableDefinitions } from './callableDefinition';
import { eventReference, identifier, makeOptional } from './fieldSchemas';

/** A pasted code can come with the whole message around it. */
const inviteReference = z.object({ code: z.string().max(MAX_EVENT_BODY_LENGTH) });

export const SHARING_CALLABLES: CallableDefinitions<SharingEndpoints> = {
  getInviteLink: { schema: z.object({}), service: getInviteLink },
  revokeInviteLinks: { schema: z.object({}), service: revokeInviteLinks },
  getInvitePreview: { schema: inviteReference, publicService: getInvitePreview },
  acceptInvite: { schema: inviteReference, service: acceptInvite },
  exportClip: {
    schema: z.union([
      eventReference.extend({ itemId: makeOptional(identifier) }),
      z.strictObject({
        itemId: identifier,
        placeId: makeOptional(identifier),
        night: makeOptional(z.boolean()),
        isHandOver: makeOptional(z.boolean()),
      }),
    ]),
    service: exportClip,
    // A rendering occupies the instance's one thread.
    options: { ...FULL_CPU_OPTIONS, memory: '1GiB', concurrency: 1 },
  },
};

import { findItemOfKind, type EventType } from '@poppet/core';
import type { StoredEvent } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { markMediaFileSent } from '../media/mediaFiles';
import { getEventMediaIds } from '../media/mediaIds';
import { applyMoodIfNewer } from '../users/moods';

/** The types for which `applyEventEffect` does something. */
export const TYPES_WITH_EFFECTS: EventType[] = ['place', 'mood', 'photo', 'voice'];

function decideNight({ database, getRandomNumber }: ServiceContext, event: StoredEvent) {
  const nightChance = findItemOfKind('place', event.itemId)?.nightChance ?? 0;
  return retryOnConflict(async () => {
    const snapshot = await database.getEvents(event.conversationId).doc(event.clientId).get();
    if (snapshot.data()?.night !== null) return;
    const night = getRandomNumber() < nightChance;
    await snapshot.ref.update(withUpdateTime({ night }), { lastUpdateTime: snapshot.updateTime });
  });
}

/** Applies what is specific to the type of `event`. Each effect is idempotent. */
export async function applyEventEffect(context: ServiceContext, event: StoredEvent): Promise<void> {
  const { type, senderId, itemId, createdAt } = event;
  if (type === 'place') {
    await decideNight(context, event);
  } else if (type === 'mood') {
    await applyMoodIfNewer(context.database, senderId, { mood: itemId, moodUpdatedAt: createdAt });
  } else {
    const mediaIds = getEventMediaIds(event);
    await Promise.all(mediaIds.map(id => markMediaFileSent(context.database, senderId, id)));
  }
}

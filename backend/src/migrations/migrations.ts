import { countDaysTogether } from './countDaysTogether';
import { indexMessages } from './indexMessages';
import {
  addInviterNames,
  recordRewardedAddresses,
  reverseInviteRequests,
} from './inviteMigrations';
import type { Migration } from './migration';
import { reindexNames } from './reindexNames';
import {
  addBlockedUserIds,
  addBlockerProfiles,
  deleteAbandonedConversations,
  openReports,
  recordDeclinedRequests,
  recordLeftMatches,
} from './safetyMigrations';

/** In the order in which they run. Append new migrations. */
export const MIGRATIONS: Migration[] = [
  indexMessages,
  reindexNames,
  addBlockerProfiles,
  openReports,
  recordDeclinedRequests,
  recordLeftMatches,
  deleteAbandonedConversations,
  addInviterNames,
  reverseInviteRequests,
  recordRewardedAddresses,
  countDaysTogether,
  addBlockedUserIds,
];

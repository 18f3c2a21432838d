import { indexMessages } from './indexMessages';
import type { Migration } from './migration';

/** In the order in which they run. Append new migrations. */
export const MIGRATIONS: Migration[] = [indexMessages];

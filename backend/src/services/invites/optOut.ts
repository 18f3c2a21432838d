import { randomBytes } from 'node:crypto';
import type { Database } from '../../database/database';
import type { Environment } from '../context';
import { getWebUrl } from '../webUrls';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createOptOutToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function getOptOutUrl(environment: Environment, token: string): string {
  return getWebUrl(environment, `stop-invites/${token}`);
}

export async function findEmailRecordByToken(database: Database, token: string) {
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const { docs } = await database.emailRecords.where('optOutToken', '==', token).limit(1).get();
  return docs[0];
}

import { randomBytes } from 'node:crypto';
import type { Database } from '../../database/database';
import type { Environment } from '../context';

export const OPT_OUT_FUNCTION_NAME = 'stopInvites';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createOptOutToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function getOptOutUrl({ functionsUrl }: Environment, token: string): string {
  return `${functionsUrl}/${OPT_OUT_FUNCTION_NAME}/${token}`;
}

export async function findEmailRecordByToken(database: Database, token: string) {
  if (!TOKEN_PATTERN.test(token)) return undefined;
  const { docs } = await database.emailRecords.where('optOutToken', '==', token).limit(1).get();
  return docs[0];
}

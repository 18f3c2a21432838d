import type { Request } from 'firebase-functions/https';

/** Google's front end appends the address that it sees. A client can forge the earlier entries. */
export function getIpAddress({ headers, ip = '' }: Request): string {
  return String(headers['x-forwarded-for'] ?? ip).replace(/^.*,\s*/, '');
}

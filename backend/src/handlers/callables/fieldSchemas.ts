import { z } from 'zod';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Ids become parts of document paths. A user id has no "_", which separates those parts.
export const userId = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
export const conversationId = z.string().regex(/^[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,128}$/);
export const identifier = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

export const timeZone = z.string().refine(isTimeZone, 'Invalid IANA time zone');
export const userReference = z.object({ userId });
export const eventReference = z.object({ conversationId, clientId: identifier });

/** The callable protocol encodes an undefined property as null. */
export function makeOptional<Value>(schema: z.ZodType<Value>) {
  return z.preprocess(value => value ?? undefined, schema.optional());
}

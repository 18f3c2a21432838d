import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { milliseconds } from 'date-fns/milliseconds';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { Timestamp } from 'firebase-admin/firestore';

/** Returns `yyyy-MM-dd`, which sorts chronologically. */
export function getCalendarDay(time: Timestamp, timeZone: string): string {
  return formatISO(time.toMillis(), { representation: 'date', in: tz(timeZone) });
}

export function getNextDayStartMs(day: string, timeZone: string): number {
  return startOfDay(addDays(parseISO(day, { in: tz(timeZone) }), 1)).getTime();
}

export function isWithinDays(start: Timestamp, end: Timestamp, days: number): boolean {
  return end.toMillis() - start.toMillis() < milliseconds({ days });
}

/** `days` can be negative. */
export function addDaysToTime(time: Timestamp, days: number): Timestamp {
  return Timestamp.fromMillis(time.toMillis() + milliseconds({ days }));
}

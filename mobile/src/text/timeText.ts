import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatClockTime(time: number): string {
  return format(time, 'p');
}

export function formatFullDate(time: number): string {
  return format(time, 'MMM d, yyyy');
}

/** Omits the year if it is that of `currentTime`. */
export function formatShortDate(time: number, currentTime: number): string {
  return isSameYear(time, currentTime) ? format(time, 'MMM d') : formatFullDate(time);
}

/** Returns the label of a list row: `now`, `9m`, `2h`, `Tue`, `Mar 4`. Durations end in `suffix`. */
export function formatElapsedTime(time: number, currentTime: number, suffix = ''): string {
  const minuteCount = differenceInMinutes(currentTime, time);
  const hourCount = differenceInHours(currentTime, time);
  if (minuteCount < 1) return 'now';
  if (hourCount < 1) return `${minuteCount}m${suffix}`;
  if (hourCount < 24) return `${hourCount}h${suffix}`;
  if (differenceInCalendarDays(currentTime, time) < 7) return format(time, 'EEE');
  return formatShortDate(time, currentTime);
}

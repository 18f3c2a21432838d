import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatClockTime, formatShortDate, formatWeekday } from '../../../text/timeText';

export function formatDay(time: number, currentTime: number): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return formatWeekday(time);
  return formatShortDate(time, currentTime);
}

/** Returns a label such as "Yesterday · 4:12 PM". */
export function formatEventTime(time: number, currentTime: number): string {
  return `${formatDay(time, currentTime)} · ${formatClockTime(time)}`;
}

import { getCachedValue } from '@poppet/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

const FORMAT_OPTIONS = {
  clockTime: { hour: 'numeric', minute: '2-digit' },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
  monthAndDay: { month: 'short', day: 'numeric' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

// A formatter is slow to create. The phone's settings change only while the app is not active.
const formatters = new Map<FormatName, Intl.DateTimeFormat>();
AppState.addEventListener('change', () => formatters.clear());

/** Hermes does not read the phone's 24-hour setting by itself. */
function createFormatter(name: FormatName): Intl.DateTimeFormat {
  const { uses24hourClock } = getCalendars()[0];
  const hourCycle = uses24hourClock ? 'h23' : 'h12';
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    ...FORMAT_OPTIONS[name],
    ...(uses24hourClock !== null && { hourCycle }),
  });
}

function format(time: number, name: FormatName): string {
  return getCachedValue(formatters, name, () => createFormatter(name)).format(time);
}

export function formatClockTime(time: number): string {
  return format(time, 'clockTime');
}

export function formatWeekday(time: number): string {
  return format(time, 'weekday');
}

export function formatFullDate(time: number): string {
  return format(time, 'fullDate');
}

/** Omits the year if it is that of `currentTime`. */
export function formatShortDate(time: number, currentTime: number): string {
  return isSameYear(time, currentTime) ? format(time, 'monthAndDay') : formatFullDate(time);
}

/** Returns the label of a list row: `now`, `9m`, `2h`, `Tue`, `Mar 4`. With a `suffix`, returns a phrase: `just now`, `9m ago`. */
export function formatElapsedTime(time: number, currentTime: number, suffix = ''): string {
  const minuteCount = differenceInMinutes(currentTime, time);
  const hourCount = differenceInHours(currentTime, time);
  if (minuteCount < 1) return suffix ? 'just now' : 'now';
  if (hourCount < 1) return `${minuteCount}m${suffix}`;
  if (hourCount < 24) return `${hourCount}h${suffix}`;
  if (differenceInCalendarDays(currentTime, time) < 7) return format(time, 'shortWeekday');
  return formatShortDate(time, currentTime);
}

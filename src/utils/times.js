import { format, formatDistanceStrict } from 'date-fns';
import { serviceNow } from '../stores/useClockStore.js';

const MINUTE_MS = 60_000;

export const clockTime = time => format(time, 'HH:mm:ss');

export const dateAndTime = time => format(time, 'd MMM yyyy, HH:mm');

export const exactTime = time => format(time, 'd MMM yyyy, HH:mm:ss');

export function timeAgo(time) {
  const now = serviceNow();
  return now - new Date(time) < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(time, now, { addSuffix: true });
}

/** `1:05` for 65 seconds. */
export const minutesAndSeconds = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

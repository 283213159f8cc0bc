import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "14:20" */
export function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", "8 Jan" or "8 Jan 2025". */
export function formatDay(timestamp: string, now = new Date()): string {
  return (
    RELATIVE_DAYS[differenceInCalendarDays(timestamp, now)] ??
    format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy')
  );
}

/** "Today 14:20" or "8 Jan 14:20". */
export function formatDayAndTime(timestamp: string, now = new Date()): string {
  return `${formatDay(timestamp, now)} ${formatTime(timestamp)}`;
}

/** The time for today, and otherwise the day. */
export function formatRecentTime(timestamp: string, now = new Date()): string {
  return differenceInCalendarDays(timestamp, now) === 0
    ? formatTime(timestamp)
    : formatDay(timestamp, now);
}

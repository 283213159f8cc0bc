import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import type { ShowPreview } from '../api/generatedApi';

export function formatShowDay(date: Date | string): string {
  if (isToday(date)) {
    return 'Today';
  }

  return isTomorrow(date) ? 'Tomorrow' : format(date, 'EEE d MMM');
}

/** Formats as "Tomorrow, 19:30". */
export function formatShowTime({ scheduledAt }: ShowPreview): string {
  return scheduledAt && new Date(scheduledAt) > new Date()
    ? `${formatShowDay(scheduledAt)}, ${format(scheduledAt, 'HH:mm')}`
    : 'Starting soon';
}

import { format } from 'date-fns/format';
import type { User } from '../../../shared/api/generatedApi';
import { formatCount, joinDetails } from '../../../shared/utils/text';

/** "Joined Nov 2026 · 3 reviews" */
export function describeMember(user: User): string {
  return joinDetails([
    `Joined ${format(user.createdAt, 'MMM yyyy')}`,
    formatCount(user.ratingCount, 'review'),
  ]);
}

import type { ResultCount } from '../../../shared/api/generatedApi';
import { formatCount } from '../../../shared/utils/text';

/** "1 item" or "500+ items". */
export function formatResultCount({ count, isCapped }: ResultCount): string {
  return isCapped ? `${count}+ items` : formatCount(count, 'item');
}

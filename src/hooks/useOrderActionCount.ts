import { useGetOrderCountsQuery } from '../shared/api/generatedApi';

/** How many orders wait for the user, as buyer or seller. */
export function useOrderActionCount(): number {
  return useGetOrderCountsQuery().data?.actionNeededCount ?? 0;
}

import {
  type FitProfile,
  useGetFitProfileQuery,
} from '../shared/api/generatedApi';
import { useAppSelector } from '../shared/redux/hooks';

/** Answers from the persisted copy at once. Null until the first response. */
export function useFitProfile(): FitProfile | null {
  useGetFitProfileQuery(undefined, { refetchOnMountOrArgChange: false });

  return useAppSelector(state => state.search.fitProfile);
}

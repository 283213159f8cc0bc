import { useAppSelector } from '../shared/redux/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(state => state.api.config.online);
}

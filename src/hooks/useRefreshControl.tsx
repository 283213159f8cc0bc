import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../design-system';

/** Spins for a pull alone, not for a background refetch. */
export function useRefreshControl(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textTertiary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}

import type { ReactElement } from 'react';
import { Text } from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says why the buttons under it are disabled. Renders nothing while online. */
export function OfflineCaption({
  text,
}: {
  text: string;
}): ReactElement | null {
  return useIsOnline() ? null : (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

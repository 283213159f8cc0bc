import type { ReactElement } from 'react';
import { Button } from '../../../../design-system';
import type { LiveShow } from '../../../../shared/api/generatedApi';

/** Absent for a show that is neither live nor scheduled, since nobody can find it. */
export function EndShowButton({
  show,
  onPress,
}: {
  show: LiveShow;
  onPress(): void;
}): ReactElement | null {
  const isLive = show.status === 'live';

  return isLive || show.scheduledAt !== null ? (
    <Button
      label={isLive ? 'End this show' : 'Cancel this show'}
      variant="hero"
      onPress={onPress}
    />
  ) : null;
}

import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Chip, ChipRow, ListRow, Sheet, useSheet } from '../../design-system';
import type { Badge } from '../../shared/api/generatedApi';

const BADGES: Record<
  Badge,
  { icon: LucideIcon; title: string; subtitle: string }
> = {
  verified: {
    icon: BadgeCheck,
    title: 'Verified',
    subtitle: 'Has passed an identity check with our payment provider.',
  },
  fast_shipper: {
    icon: Zap,
    title: 'Fast shipper',
    subtitle: 'Has at least 5 sales, and posts 9 in 10 within 2 days.',
  },
  top_rated: {
    icon: Award,
    title: 'Top rated',
    subtitle: 'Has at least 10 reviews, averaging 4.8 stars or more.',
  },
};

/** A tap explains the badges. */
export function BadgeChips({
  badges,
}: {
  badges: Badge[];
}): ReactElement | null {
  const sheet = useSheet();

  if (badges.length === 0) {
    return null;
  }

  return (
    <>
      <ChipRow>
        {badges.map(badge => (
          <Chip
            key={badge}
            label={BADGES[badge].title}
            icon={BADGES[badge].icon}
            variant="tinted"
            onPress={sheet.open}
          />
        ))}
      </ChipRow>
      <Sheet {...sheet} title="What the badges mean">
        {badges.map(badge => (
          <ListRow key={badge} {...BADGES[badge]} />
        ))}
      </Sheet>
    </>
  );
}

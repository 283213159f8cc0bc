import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Icon, Row, Text } from '../../design-system';
import type { User } from '../../shared/api/generatedApi';
import { formatCount } from '../../shared/utils/text';

export function RatingSummary({
  user,
}: {
  user: Pick<User, 'ratingAvg' | 'ratingCount'>;
}): ReactElement {
  if (user.ratingCount === 0) {
    return (
      <Text variant="detail" color="textSecondary">
        New seller
      </Text>
    );
  }

  const average = user.ratingAvg.toFixed(1);

  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`Rated ${average} out of 5 from ${formatCount(user.ratingCount, 'review')}`}
    >
      <Icon icon={Star} size={14} color="star" isFilled />
      <Text variant="label" weight="bold">
        {average}
      </Text>
      <Text variant="detail" color="textSecondary">
        ({user.ratingCount})
      </Text>
    </Row>
  );
}

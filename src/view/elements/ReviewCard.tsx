import type { ReactElement, ReactNode } from 'react';
import { Avatar, Card, Column, Row, Text } from '../../design-system';
import type { Review } from '../../shared/api/generatedApi';
import { formatDay } from '../../shared/utils/dates';
import { joinDetails } from '../../shared/utils/text';
import { StarRating } from './StarRating';
import { Username } from './Username';

interface ReviewCardProps {
  review: Pick<
    Review,
    'author' | 'authorRole' | 'stars' | 'text' | 'createdAt'
  >;
  /** Shown opposite the author, such as a menu button. */
  actions?: ReactNode;
}

export function ReviewCard({ review, actions }: ReviewCardProps): ReactElement {
  const { author, authorRole, stars, text, createdAt } = review;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={author.username} imageUrl={author.avatarUrl} size={40} />
        <Column isFlexible>
          <Username user={author} />
          <Row gap="sm" isWrapping>
            <StarRating value={stars} />
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                authorRole === 'buyer' ? 'Buyer' : 'Seller',
                formatDay(createdAt),
              ])}
            </Text>
          </Row>
        </Column>
        {actions}
      </Row>
      {text !== '' && <Text color="textSecondary">{text}</Text>}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Avatar, Card, Column, Row, Tag, Text } from '../../../design-system';
import type { Claim, Photo, User } from '../../../shared/api/generatedApi';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { CLAIM_REASON_LABELS } from '../../../shared/utils/orderLabels';
import { joinDetails } from '../../../shared/utils/text';
import { PhotoStrip } from '../../elements/PhotoStrip';
import { Username } from '../../elements/Username';

interface StatementCardProps {
  author: User;
  caption: string;
  tagLabel?: string;
  text: string;
  evidencePhotos: Photo[];
  createdAt: string;
}

export function StatementCard({
  author,
  caption,
  tagLabel,
  text,
  evidencePhotos,
  createdAt,
}: StatementCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={author.username} imageUrl={author.avatarUrl} size={40} />
        <Column isFlexible>
          <Username user={author} />
          <Text variant="caption" color="textSecondary">
            {joinDetails([caption, formatDayAndTime(createdAt)])}
          </Text>
        </Column>
      </Row>
      {tagLabel !== undefined && <Tag label={tagLabel} tone="warning" />}
      <Text selectable>{text}</Text>
      <PhotoStrip
        photos={evidencePhotos}
        label={`${author.username}'s photo`}
      />
    </Card>
  );
}

export function ReportCard({ claim }: { claim: Claim }): ReactElement {
  return (
    <StatementCard
      author={claim.buyer}
      caption={claim.isAutomatic ? 'Opened automatically' : 'Buyer'}
      tagLabel={CLAIM_REASON_LABELS[claim.reason]}
      text={claim.details}
      evidencePhotos={claim.evidencePhotos}
      createdAt={claim.createdAt}
    />
  );
}

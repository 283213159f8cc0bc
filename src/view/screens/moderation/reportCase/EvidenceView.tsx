import { type ReactElement } from 'react';
import {
  Column,
  createStylesHook,
  RADIUS,
  SPACING,
  Text,
} from '../../../../design-system';
import type { Evidence } from '../../../../shared/api/generatedApi';
import { ListingHeading } from '../../../elements/ListingHeading';
import { PhotoStrip } from '../../../elements/PhotoStrip';
import { StarRating } from '../../../elements/StarRating';

interface EvidenceViewProps {
  evidence: Evidence;
  authorName: string;
}

export function EvidenceView({
  evidence,
  authorName,
}: EvidenceViewProps): ReactElement {
  const styles = useStyles();
  const { title, brand, text, priceMinor, stars, photos, precedingMessages } =
    evidence;
  const isEmpty = !title && !text && !stars && photos.length === 0;

  return (
    <Column gap="md">
      {precedingMessages?.map((message, index) => (
        <Column key={index}>
          <Text variant="footnote" color="textTertiary">
            {message.isByAuthor ? authorName : 'The reporter'}
          </Text>
          <Text variant="detail" color="textSecondary">
            {message.text}
          </Text>
        </Column>
      ))}
      <PhotoStrip photos={photos} label="Reported photo" />
      {title !== undefined && (
        <ListingHeading
          title={title}
          priceMinor={priceMinor}
          details={[brand]}
        />
      )}
      {stars !== undefined && <StarRating value={stars} />}
      {Boolean(text) && (
        <Column style={title === undefined && styles.quote}>
          {precedingMessages && (
            <Text variant="footnote" weight="bold" color="warning">
              {authorName} · Reported
            </Text>
          )}
          <Text selectable>{text}</Text>
        </Column>
      )}
      {isEmpty && (
        <Text color="textSecondary">The profile had no photo or bio.</Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  quote: {
    padding: SPACING.md,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.warningTint,
  },
}));

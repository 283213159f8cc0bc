import type { ReactElement } from 'react';
import { Column, Text } from '../../design-system';
import { formatPrice } from '../../shared/utils/price';
import { joinDetails } from '../../shared/utils/text';

interface ListingHeadingProps {
  title: string;
  priceMinor: number | undefined;
  details: (string | null | undefined)[];
}

/** Heads a saved copy of a listing. It is evidence, so the title is never truncated. */
export function ListingHeading({
  title,
  priceMinor,
  details,
}: ListingHeadingProps): ReactElement {
  const caption = joinDetails([
    priceMinor !== undefined && formatPrice(priceMinor),
    ...details,
  ]);

  return (
    <Column>
      <Text weight="bold">{title}</Text>
      {caption !== '' && (
        <Text variant="detail" color="textSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}

import type { ReactElement } from 'react';
import { Column, Row, Text } from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { Item, VocabularyOption } from '../../../shared/api/generatedApi';
import { formatDay } from '../../../shared/utils/dates';
import { CATEGORY_LABELS } from '../../../shared/utils/itemLabels';
import { joinDetails } from '../../../shared/utils/text';

function formatLabels(
  values: (string | null)[],
  options: VocabularyOption[] = [],
): string {
  return options
    .filter(option => values.includes(option.value))
    .map(option => option.label)
    .join(', ');
}

export function ItemFacts({ item }: { item: Item }): ReactElement {
  const options = useListingOptions().currentData;
  const facts = {
    Category: joinDetails([
      CATEGORY_LABELS[item.category],
      formatLabels([item.itemType], options?.itemTypes),
    ]),
    Department: formatLabels([item.department], options?.departments),
    Colour: formatLabels([item.colour], options?.colours),
    Material: formatLabels([item.material], options?.materials),
    Style: formatLabels(item.styles, options?.styles),
    Listed: formatDay(item.createdAt),
  };

  return (
    <Column gap="sm">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Row key={name} justify="space-between" gap="lg">
            <Text variant="detail" color="textSecondary">
              {name}
            </Text>
            <Text variant="detail" weight="medium" align="right">
              {value}
            </Text>
          </Row>
        ))}
    </Column>
  );
}

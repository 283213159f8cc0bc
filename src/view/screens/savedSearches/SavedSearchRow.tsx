import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconButton,
  ListRow,
  SPACING,
  Tag,
} from '../../../design-system';
import { useListingOptions } from '../../../hooks/useListingOptions';
import type { SavedSearch } from '../../../shared/api/generatedApi';
import { listAppliedFilters } from '../../../shared/utils/searchFilters';
import { joinDetails } from '../../../shared/utils/text';

const MAX_SHOWN_COUNT = 99;

interface SavedSearchRowProps {
  search: SavedSearch;
  onOpen(): void;
  onRemove(): void;
}

export function SavedSearchRow({
  search: { title, filters, newItemCount },
  onOpen,
  onRemove,
}: SavedSearchRowProps): ReactElement {
  const { currentData: options } = useListingOptions();
  const details = listAppliedFilters(filters, options)
    .map(filter => filter.label)
    .filter(label => !title.toLowerCase().includes(label.toLowerCase()));
  const countLabel =
    newItemCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : newItemCount;

  return (
    <Card style={styles.card}>
      <Column isFlexible>
        <ListRow
          icon={Bookmark}
          title={title}
          subtitle={joinDetails(details) || 'Any size or price'}
          trailing={
            newItemCount > 0 && (
              <Tag label={`${countLabel} new`} style={styles.tag} />
            )
          }
          onPress={onOpen}
        />
      </Column>
      <IconButton
        icon={Trash}
        accessibilityLabel={`Remove ${title}`}
        variant="plain"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  tag: { alignSelf: 'center' },
});

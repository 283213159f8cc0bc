import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ChoiceRow,
  Field,
  SkeletonRows,
  SPACING,
  Text,
} from '../../../../design-system';
import { useAccount } from '../../../../hooks/useAccount';
import type { Item } from '../../../../shared/api/generatedApi';
import { useSellerItemsInfiniteQuery } from '../../../../shared/api/itemsApi';
import { formatShortPrice } from '../../../../shared/utils/price';
import { toggleValue } from '../../../../shared/utils/toggleValue';
import { Thumbnail } from '../../../elements/PhotoView';
import { QueryView } from '../../../elements/QueryView';

interface ItemsFieldProps {
  itemIds: string[];
  error: string | undefined;
  onChange(itemIds: string[]): void;
}

export function ItemsField({
  itemIds,
  error,
  onChange,
}: ItemsFieldProps): ReactElement {
  const navigation = useNavigation();
  const query = useSellerItemsInfiniteQuery(useAccount().id);
  // A chosen item that has just sold stays listed, so that it can be unticked.
  const items = (query.currentData?.pages ?? [])
    .flatMap(page => page.items)
    .filter(item => item.status === 'active' || itemIds.includes(item.id));

  function renderChoice(item: Item): ReactElement {
    return (
      <ChoiceRow
        key={item.id}
        role="checkbox"
        label={item.title}
        description={
          item.status === 'active'
            ? formatShortPrice(item.priceMinor)
            : 'No longer on sale'
        }
        leading={<Thumbnail photo={item.photos[0]} size={48} />}
        isChecked={itemIds.includes(item.id)}
        onPress={() => onChange(toggleValue(itemIds, item.id))}
      />
    );
  }

  return (
    <Field
      label="Items to sell"
      note={itemIds.length > 0 ? `${itemIds.length} chosen` : undefined}
    >
      {/* Above the list, which can be longer than the screen. */}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          items.length === 0 && !query.hasNextPage ? (
            <Card>
              <Text color="textSecondary">
                A show needs at least one item on sale.
              </Text>
              <Button
                label="List an item"
                variant="secondary"
                onPress={() => navigation.navigate('Sell')}
              />
            </Card>
          ) : (
            <Card style={styles.choices}>
              {items.map(renderChoice)}
              {query.hasNextPage && (
                <Button
                  label="Show more"
                  variant="plain"
                  isLoading={query.isFetching}
                  onPress={query.fetchNextPage}
                />
              )}
            </Card>
          )
        }
      </QueryView>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 0, paddingVertical: SPACING.sm },
});

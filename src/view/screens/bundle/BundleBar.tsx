import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  Button,
  ChipRow,
  Column,
  createStylesHook,
  Icon,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type {
  CheckoutQuote,
  QuoteLine,
} from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { formatCount } from '../../../shared/utils/text';
import { Thumbnail } from '../../elements/PhotoView';
import { QuoteError } from './QuoteError';
import type { Bundle } from './useBundle';

function SelectedItem({
  line,
  onRemove,
}: {
  line: QuoteLine;
  onRemove(): void;
}): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={`Remove ${line.title}`} onPress={onRemove}>
      <Thumbnail photo={line.photos[0]} size={44} />
      <View style={styles.removeIcon}>
        <Icon icon={X} size={12} color="onPhotoControl" />
      </View>
    </Touchable>
  );
}

function BundleTotal({ quote }: { quote: CheckoutQuote }): ReactElement {
  const { totalMinor, savingMinor, separateTotalMinor } = quote;

  return (
    <>
      <Text variant="heading">{formatPrice(totalMinor)} delivered</Text>
      {savingMinor > 0 ? (
        <Text variant="caption" color="textSecondary">
          <Text variant="caption" weight="bold" color="success">
            You save {formatPrice(savingMinor)}
          </Text>
          {` · ${formatPrice(separateTotalMinor)} apart`}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          Add another item to share the postage
        </Text>
      )}
    </>
  );
}

interface BundleBarProps {
  bundle: Bundle;
  onCheckout(): void;
}

export function BundleBar({
  bundle,
  onCheckout,
}: BundleBarProps): ReactElement {
  const isOnline = useIsOnline();
  const { itemIds, quote, isFetchingQuote, error } = bundle;

  if (error) {
    return (
      <ActionBar>
        <QuoteError error={error} bundle={bundle} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {quote && (
        <ChipRow>
          {quote.items.map(line => (
            <SelectedItem
              key={line.itemId}
              line={line}
              onRemove={() => bundle.removeItems([line.itemId])}
            />
          ))}
        </ChipRow>
      )}
      <Row gap="md">
        <Column isFlexible role="status">
          {quote ? (
            <BundleTotal quote={quote} />
          ) : (
            <Text color="textSecondary">
              {isFetchingQuote ? 'Adding it up…' : 'Tap items to add them'}
            </Text>
          )}
        </Column>
        <Button
          label={itemIds.length > 0 ? `Buy ${itemIds.length}` : 'Buy'}
          accessibilityLabel={`Buy ${formatCount(itemIds.length, 'item')}`}
          isDisabled={itemIds.length === 0 || isFetchingQuote || !isOnline}
          onPress={onCheckout}
        />
      </Row>
    </ActionBar>
  );
}

const useStyles = createStylesHook(colors => ({
  removeIcon: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoControl,
  },
}));

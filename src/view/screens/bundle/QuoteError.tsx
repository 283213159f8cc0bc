import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../../design-system';
import { isTransientError } from '../../../shared/api/apiError';
import type { PurchaseRefusal } from '../../elements/checkout/purchaseRefusal';
import type { Bundle } from './useBundle';

interface QuoteErrorProps {
  error: PurchaseRefusal;
  bundle: Bundle;
}

/** The reason why the quote failed, with the action that resolves it. */
export function QuoteError({ error, bundle }: QuoteErrorProps): ReactElement {
  const { code, message, itemIds: unavailableItemIds } = error;

  if (code === 'bundle_too_large') {
    return (
      <>
        <Notice tone="warning" icon={Package} message={message} />
        <Button
          label="Remove the last item"
          variant="secondary"
          onPress={() => bundle.removeItems(bundle.itemIds.slice(-1))}
        />
      </>
    );
  }

  if (unavailableItemIds) {
    return (
      <>
        <Notice
          tone="warning"
          message="Something you picked is no longer for sale."
        />
        <Button
          label="Remove unavailable items"
          variant="secondary"
          onPress={() => bundle.removeItems(unavailableItemIds)}
        />
      </>
    );
  }

  return (
    <>
      <Notice
        tone={code === 'already_bought' ? 'success' : 'danger'}
        message={message}
      />
      {isTransientError(error) ? (
        <Button label="Retry" variant="secondary" onPress={bundle.retryQuote} />
      ) : (
        <Button
          label="Start a new bundle"
          variant="secondary"
          onPress={() => bundle.removeItems(bundle.itemIds)}
        />
      )}
    </>
  );
}

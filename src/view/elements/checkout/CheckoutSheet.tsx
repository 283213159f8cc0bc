import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';
import { EmptyState, Sheet, type SheetState } from '../../../design-system';
import { CheckoutSummary } from './CheckoutSummary';
import { PaymentActions } from './PaymentActions';
import { useCheckout } from './useCheckout';

interface CheckoutSheetProps extends SheetState {
  itemIds: string[];
  /** Called once when the order exists. The sheet stays open with a confirmation. */
  onSuccess?(orderId: string): void;
}

function SheetCheckout({
  itemIds,
  onSuccess,
  onClose,
}: Omit<CheckoutSheetProps, 'isOpen'>): ReactElement {
  const checkout = useCheckout(itemIds, onSuccess);
  const quote = checkout.quoteQuery.currentData;

  if (checkout.paidOrderId) {
    return (
      <EmptyState
        icon={PackageCheck}
        title="It's yours!"
        message="Your payment went through. Follow the parcel in your orders."
        action={{ label: 'Keep watching', onPress: onClose }}
      />
    );
  }

  return (
    <>
      <CheckoutSummary checkout={checkout} onLeave={onClose} />
      {quote && !checkout.refusal && (
        <PaymentActions checkout={checkout} totalMinor={quote.totalMinor} />
      )}
    </>
  );
}

/** The checkout over a live show. Each opening starts afresh. */
export function CheckoutSheet({
  isOpen,
  ...props
}: CheckoutSheetProps): ReactElement {
  return (
    <Sheet title="Checkout" isOpen={isOpen} onClose={props.onClose}>
      <SheetCheckout {...props} />
    </Sheet>
  );
}

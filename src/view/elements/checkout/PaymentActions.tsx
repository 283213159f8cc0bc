import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatPrice } from '../../../shared/utils/price';
import { OfflineCaption } from '../OfflineCaption';
import type { CheckoutModel } from './useCheckout';

interface PaymentActionsProps {
  checkout: CheckoutModel;
  totalMinor: number;
}

export function PaymentActions({
  checkout,
  totalMinor,
}: PaymentActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const { payment, addressPicker, cardPicker } = checkout;
  const { openCheckout, isCancelling } = payment;
  const failureMessage = payment.error?.message ?? payment.failureMessage;
  const areDetailsLoading = addressPicker.isLoading || cardPicker.isLoading;

  return (
    <>
      {failureMessage !== undefined && (
        <Notice tone="danger" message={failureMessage} />
      )}
      <OfflineCaption text="You need to be online to pay." />
      <Button
        label={`Pay ${formatPrice(openCheckout?.totalMinor ?? totalMinor)}`}
        icon={Lock}
        isLoading={payment.isBusy}
        isDisabled={!isOnline || areDetailsLoading || isCancelling}
        onPress={() => checkout.pay(totalMinor)}
      />
      {openCheckout && (
        <Button
          label="Cancel payment"
          variant="secondary"
          isLoading={isCancelling}
          isDisabled={!isOnline}
          onPress={payment.cancel}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { CheckoutSummary } from '../../elements/checkout/CheckoutSummary';
import { PaymentActions } from '../../elements/checkout/PaymentActions';
import { useCheckout } from '../../elements/checkout/useCheckout';
import { ScrollScreen } from '../../elements/Screen';

export function CheckoutScreen({
  navigation,
  route,
}: ScreenProps<'Checkout'>): ReactElement {
  const checkout = useCheckout(route.params.itemIds, orderId =>
    navigation.replace('OrderDetail', { orderId }),
  );
  const quote = checkout.quoteQuery.currentData;

  return (
    <ScrollScreen
      title="Checkout"
      footer={
        quote &&
        !checkout.refusal && (
          <PaymentActions checkout={checkout} totalMinor={quote.totalMinor} />
        )
      }
    >
      <CheckoutSummary
        checkout={checkout}
        onLeave={() => navigation.popToTop()}
      />
    </ScrollScreen>
  );
}

import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ListGroup, Notice, SkeletonCards } from '../../../design-system';
import type { Checkout } from '../../../shared/api/generatedApi';
import { formatShortAddress } from '../../../shared/utils/addresses';
import { formatTime } from '../../../shared/utils/dates';
import { formatPrice } from '../../../shared/utils/price';
import { DetailRow } from '../orders/DetailRow';
import type { CheckoutModel } from './useCheckout';

function OpenCheckoutNotice({
  checkout,
}: {
  checkout: Checkout;
}): ReactElement {
  const total = formatPrice(checkout.totalMinor);

  return checkout.status === 'requires_action' ? (
    <Notice
      tone="warning"
      icon={Landmark}
      title="Your bank needs to check it's you"
      message={`Tap Pay to approve ${total}. We're holding your order until ${formatTime(checkout.expiresAt)}, and you haven't been charged yet.`}
    />
  ) : (
    <Notice
      icon={Landmark}
      title="Confirming your payment"
      message="Your bank is taking longer than usual. You can leave this screen: we'll finish the order for you, and never charge you twice."
    />
  );
}

/** The address and the card, which an open checkout has already fixed. */
export function PaymentDetails({
  checkout: { addressPicker, cardPicker, payment },
}: {
  checkout: CheckoutModel;
}): ReactElement {
  const { address } = addressPicker;
  const { card } = cardPicker;

  if (payment.openCheckout) {
    return <OpenCheckoutNotice checkout={payment.openCheckout} />;
  }

  if (addressPicker.isLoading || cardPicker.isLoading) {
    return <SkeletonCards heights={[139]} />;
  }

  return (
    <ListGroup>
      <DetailRow
        icon={MapPin}
        label="Deliver to"
        value={address ? formatShortAddress(address) : 'No address yet'}
        action={{
          label: address ? 'Change' : 'Add',
          onPress: addressPicker.open,
        }}
      />
      <DetailRow
        icon={CreditCard}
        label="Pay with"
        value={card ? `Card ending ${card.last4}` : 'No card yet'}
        action={{ label: card ? 'Change' : 'Add', onPress: cardPicker.open }}
      />
    </ListGroup>
  );
}

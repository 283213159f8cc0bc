import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Notice, SkeletonCards } from '../../../design-system';
import { formatPrice } from '../../../shared/utils/price';
import { OrderLines } from '../orders/OrderLines';
import { PriceBreakdown } from '../orders/PriceBreakdown';
import { QueryView } from '../QueryView';
import { PaymentDetails } from './PaymentDetails';
import { RefusalState } from './RefusalState';
import type { CheckoutModel } from './useCheckout';

interface CheckoutSummaryProps {
  checkout: CheckoutModel;
  onLeave(): void;
}

export function CheckoutSummary({
  checkout,
  onLeave,
}: CheckoutSummaryProps): ReactElement {
  if (checkout.refusal) {
    return (
      <RefusalState
        refusal={checkout.refusal}
        remainingCount={checkout.remainingItemIds.length}
        onContinue={checkout.continueWithRemainingItems}
        onLeave={onLeave}
      />
    );
  }

  return (
    <QueryView
      query={checkout.quoteQuery}
      skeleton={<SkeletonCards heights={[96, 139, 168, 98]} />}
    >
      {quote => (
        <>
          <OrderLines
            lines={quote.items}
            partyText={`from ${quote.seller.username}`}
          />
          <PaymentDetails checkout={checkout} />
          <PriceBreakdown
            amounts={quote}
            itemCount={quote.items.length}
            role="buyer"
          />
          {quote.savingMinor > 0 && (
            <Notice
              icon={BadgePercent}
              title={`You save ${formatPrice(quote.savingMinor)}`}
              message={`Bought one by one, these would come to ${formatPrice(quote.separateTotalMinor)}.`}
            />
          )}
          <Notice
            tone="success"
            icon={ShieldCheck}
            title="You're protected"
            message="Get your money back if it doesn't arrive, is damaged or isn't as described."
          />
          {checkout.addressPicker.sheet}
          {checkout.cardPicker.sheet}
        </>
      )}
    </QueryView>
  );
}

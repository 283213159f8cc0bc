import type { Claim } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';

interface ClaimSummary {
  statusLabel: string;
  title: string;
  body: string;
}

function describeOpenClaim(claim: Claim): ClaimSummary {
  const { buyer, seller, order, availableActions } = claim;
  const statusLabel = 'Open';

  if (availableActions.includes('decide')) {
    return {
      statusLabel,
      title: 'Refund or release?',
      body: `Refund ${formatPrice(order.totalMinor)} to ${buyer.username}, or release ${formatPrice(order.itemMinor)} to ${seller.username}.`,
    };
  }

  if (availableActions.includes('respond')) {
    return {
      statusLabel,
      title: 'Tell us your side',
      body: `A moderator will read your response before deciding. Your ${formatPrice(order.itemMinor)} stays pending until then.`,
    };
  }

  return {
    statusLabel,
    title: "We're looking into it",
    body: "The money stays with us until a moderator decides. We'll tell you as soon as they do.",
  };
}

/** The claim's state in the words of whoever is reading it. */
export function describeClaim(claim: Claim): ClaimSummary {
  const { buyer, seller, order, decision, role } = claim;
  const buyerName = role === 'buyer' ? 'you' : buyer.username;
  const sellerName = role === 'seller' ? 'you' : seller.username;
  const payout = `We've paid ${sellerName} ${formatPrice(order.itemMinor)}.`;

  switch (decision?.outcome) {
    case undefined:
      return describeOpenClaim(claim);
    case 'refund':
      return {
        statusLabel: 'Refunded',
        title: 'The claim was upheld',
        body: `${order.refundStatus === 'succeeded' ? "We've refunded" : "We're refunding"} ${formatPrice(order.totalMinor)} to ${buyerName}.`,
      };
    case 'release':
      return {
        statusLabel: 'Released',
        title: "The claim wasn't upheld",
        body: payout,
      };
    case 'withdrawn':
      return {
        statusLabel: 'Withdrawn',
        title: 'The claim was withdrawn',
        body: payout,
      };
  }
}

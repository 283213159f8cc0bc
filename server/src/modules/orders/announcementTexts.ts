import type { OrderEventType } from './transitions.ts';

/** No username or address: stored text must not outlive an erased account. */
interface Placeholders {
  /** The item's title in quotes, followed for a bundle by "and 2 more". */
  items: string;
  deadline: string;
  earnings: string;
  total: string;
}

type NotificationText = [title: string, body: string];

interface Announcement {
  buyer?: NotificationText;
  seller?: NotificationText;
  /** A system message, which both parties read. */
  chat?: string;
  /** The notifications open the claim page instead of the order. */
  isAboutClaim?: boolean;
  /** Set when neither money nor a deadline is involved. */
  isEmailSkipped?: boolean;
}

export type AnnouncementType =
  OrderEventType | 'paid' | 'shipping_reminder' | 'claim_responded';

type Template = (values: Placeholders) => Announcement;

const describeShipment: Template = ({ items, deadline }) => ({
  buyer: [
    'Your order is on its way',
    `We're tracking ${items}. If it hasn't arrived by ${deadline}, we'll look into it.`,
  ],
  chat: 'The parcel is on its way.',
});

function describeRelease({ items, earnings }: Placeholders): NotificationText {
  return [
    "You've been paid",
    `${earnings} for ${items} is in your wallet, ready to withdraw.`,
  ];
}

function describeRefund({ items, total }: Placeholders): string {
  return `We're refunding ${total} to your card for ${items}.`;
}

// prettier-ignore
export const ANNOUNCEMENTS: Record<AnnouncementType, Template> = {
  paid: ({ items, deadline, earnings, total }) => ({
    buyer: ['Thanks for your order', `You paid ${total} for ${items}. The seller has until ${deadline} to send it.`],
    seller: ["You've made a sale!", `You sold ${items} for ${earnings}. Get your label and send it by ${deadline}.`],
    chat: `Sold! The seller has until ${deadline} to send it.`,
  }),
  label_created: ({ items }) => ({
    buyer: ['Your order is being packed', `The seller has the postage label for ${items}.`],
    isEmailSkipped: true,
  }),
  shipping_reminder: ({ items, deadline }) => ({
    seller: ['Time to send your parcel', `Send ${items} by ${deadline}, or the order is cancelled and refunded.`],
  }),
  seller_shipped: describeShipment,
  courier_scanned: describeShipment,
  courier_delivered: ({ items, deadline, earnings }) => ({
    buyer: ['Your order has arrived', `Tell us by ${deadline} if something's wrong with ${items}. After that, we pay the seller.`],
    seller: ['Your parcel has arrived', `You get ${earnings} for ${items} by ${deadline}, unless your buyer reports a problem.`],
    chat: 'The parcel has been delivered.',
  }),
  buyer_confirmed: values => ({
    seller: describeRelease(values),
    chat: 'The buyer confirmed that all is well. The order is complete.',
  }),
  confirmation_deadline_passed: values => ({
    buyer: ['Your order is complete', `We've paid the seller for ${values.items}. How was it? Leave a review.`],
    seller: describeRelease(values),
    chat: 'The order is complete.',
  }),
  buyer_cancelled: values => ({
    buyer: ['You cancelled your order', describeRefund(values)],
    seller: ['Your buyer cancelled', `There's no need to send ${values.items}.`],
    chat: 'The buyer cancelled the order, and gets a full refund.',
  }),
  seller_cancelled: values => ({
    buyer: ['The seller cancelled your order', describeRefund(values)],
    chat: 'The seller cancelled the order. The buyer gets a full refund.',
  }),
  shipping_deadline_passed: values => ({
    buyer: ["Your order wasn't sent in time", describeRefund(values)],
    seller: ['Your sale was cancelled', `We refunded your buyer because you didn't send ${values.items} in time. Please don't send it now.`],
    chat: "The order wasn't sent in time, so it was cancelled. The buyer gets a full refund.",
  }),
  delivery_deadline_passed: ({ items, earnings }) => ({
    buyer: ["We're looking into your parcel", `We have no record that ${items} arrived, so we opened a claim for you.`],
    seller: ["We're looking into your parcel", `We have no record that ${items} arrived. Your ${earnings} stays pending until a moderator decides.`],
    chat: "The parcel hasn't arrived, so a moderator is looking into it.",
    isAboutClaim: true,
  }),
  claim_opened: ({ items, earnings }) => ({
    seller: ['Your buyer reported a problem', `Tell us your side about ${items}. Your ${earnings} stays pending until a moderator decides.`],
    chat: 'The buyer reported a problem. A moderator will look into it.',
    isAboutClaim: true,
  }),
  claim_responded: ({ items }) => ({
    buyer: ['The seller responded', `Read their response to your claim about ${items}.`],
    isAboutClaim: true,
    isEmailSkipped: true,
  }),
  claim_withdrawn: values => ({
    seller: describeRelease(values),
    chat: 'The buyer withdrew their claim. The order is complete.',
  }),
  claim_refunded: values => ({
    buyer: ['You get your money back', describeRefund(values)],
    seller: ['We refunded your buyer', `A moderator upheld the claim about ${values.items}. Open it to read why.`],
    chat: 'A moderator decided to refund the buyer.',
    isAboutClaim: true,
  }),
  claim_released: values => ({
    buyer: ["We've closed your claim", `A moderator decided to pay the seller for ${values.items}. Open the claim to read why.`],
    seller: describeRelease(values),
    chat: 'A moderator decided to pay the seller. The order is complete.',
    isAboutClaim: true,
  }),
};

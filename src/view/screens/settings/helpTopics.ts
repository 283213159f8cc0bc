export interface HelpEntry {
  question: string;
  answer: string;
}

export const HELP_TOPICS: { title: string; entries: HelpEntry[] }[] = [
  {
    title: 'Buying',
    entries: [
      {
        question: 'What do I pay?',
        answer:
          'The item price, postage of £2.99, £3.99 or £5.49 by parcel size, and buyer protection of £0.70 plus 5% of the item price. You see the delivered total next to every price.',
      },
      {
        question: "My order hasn't arrived",
        answer:
          "If the seller doesn't send it within 5 days, we cancel it and refund you. If it was sent and still hasn't come after 7 days, open the order and choose Report a problem.",
      },
      {
        question: "It's damaged or not as described",
        answer:
          "Don't confirm the order. Choose Report a problem within 2 days of delivery, and add photos. We hold the money until a moderator decides.",
      },
      {
        question: 'Can I cancel an order?',
        answer:
          'Yes, from the order, until the seller gets the postage label. We refund the whole total to your card.',
      },
    ],
  },
  {
    title: 'Selling',
    entries: [
      {
        question: 'What does selling cost?',
        answer:
          'Nothing. The buyer pays for postage and protection, and you get the full item price.',
      },
      {
        question: 'How do I send a sale?',
        answer:
          'Open the order and choose Get label. Print it, fix it to the parcel and hand it to the courier within 5 days of the sale.',
      },
      {
        question: 'When do I get paid?',
        answer:
          'When the buyer confirms, or 2 days after delivery. To withdraw from your wallet, verify your email and add a bank account.',
      },
      {
        question: 'How do I earn badges?',
        answer:
          'Verified: pass the identity check in Settings. Fast shipper: make at least 5 sales and send 90% within 2 days. Top rated: get at least 10 reviews averaging 4.8.',
      },
    ],
  },
  {
    title: 'Staying safe',
    entries: [
      {
        question: 'Someone wants to pay outside Rehang',
        answer:
          "Say no, and report the message. Payments outside Rehang aren't protected, and we never ask for your password or a code.",
      },
      {
        question: 'How do I report or block someone?',
        answer:
          'Use the menu on their profile. You can also report a listing, review, message or show. A block stops new chats, offers and purchases between you.',
      },
      {
        question: 'Someone else may be using my account',
        answer:
          'Change your password in Settings. That signs out every other device. Then check your email address and bank account.',
      },
      {
        question: 'I need help with something else',
        answer:
          "Reply to any email from Rehang, and tell us your username and what's happened.",
      },
    ],
  },
];

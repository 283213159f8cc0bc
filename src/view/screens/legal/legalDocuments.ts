export type LegalDocumentName = 'terms' | 'privacy' | 'prohibitedItems';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Rehang is where people buy and sell their own second-hand fashion. Each sale is between the buyer and the seller. We handle the payment, the label and any claim.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        "You must be 13 or over to join, and 18 or over to host a live show. If you're under 18, ask a parent or guardian before you buy or sell.",
        'Keep your password to yourself. You can delete your account whenever you have no open orders.',
      ],
    },
    {
      heading: 'Selling',
      paragraphs: [
        'Listing is free. List only things that you own, with your own photos and an honest description, and nothing from the prohibited items list.',
        'Send a sold item within 5 days with the prepaid label. Otherwise the order is cancelled and the buyer is refunded.',
        "The item's price is pending in your wallet until the order completes. You can then withdraw it to your bank. Any tax on your sales is your responsibility.",
      ],
    },
    {
      heading: 'Buying',
      paragraphs: [
        'You pay the item price, postage, and a buyer protection fee of £0.70 plus 5% of the item price. You see the total before you pay. We deliver to UK addresses only.',
        'An order completes when you confirm that it arrived, or 2 days after delivery if you have reported no problem.',
      ],
    },
    {
      heading: 'Buyer protection',
      paragraphs: [
        "If an item doesn't arrive, is damaged or isn't as described, report it from the order before it completes. A moderator looks at both sides, then refunds the whole total or pays the seller.",
        "It doesn't cover a change of mind, or payments made outside Rehang. It doesn't affect your legal rights.",
      ],
    },
    {
      heading: 'How to behave',
      paragraphs: [
        "Don't harass, mislead or spam people, ask them to pay outside Rehang, or write false reviews.",
        'Your photos and words stay yours. You let us store and show them so that Rehang works.',
      ],
    },
    {
      heading: 'If the rules are broken',
      paragraphs: [
        'Anyone can report a listing, profile, review, message or show. Moderators can remove content or suspend an account, and will tell you why. If you disagree, reply to that email.',
      ],
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy notice',
  summary:
    "We use your data to run your account and your orders, and to keep Rehang safe. We don't sell it, and the app has no adverts or advertising trackers.",
  sections: [
    {
      heading: 'What we hold',
      paragraphs: [
        "Your email, username, profile and addresses, the devices you're signed in on, and your password in a form that we can't read.",
        'What you do here: listings, orders, messages, offers, reviews, favourites, follows, saved searches, shows and reports. We remove location data from your photos.',
        "We never receive your full card or bank numbers, or your identity documents. We keep the last four digits, a card's brand and expiry date, and the result of an identity check.",
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'Anyone can see your username, photo, bio, badges, reviews, listings and live shows.',
        "When you buy, the seller sees your name and delivery address. When you sell, the parcel's label can show your name and return address.",
        'Moderators see what is reported to them, with the messages around it, and the details of an order under a claim.',
        'Our payment provider, courier, and email and hosting services receive what they need to do their jobs.',
      ],
    },
    {
      heading: 'Why we use it',
      paragraphs: [
        'To provide the service that you signed up for, to prevent fraud and abuse, and to keep the financial records that the law requires.',
        "We email you about orders, money and your account's safety. You can switch off other emails in Settings.",
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'Until you delete your account. We then erase your personal data within 30 days. Your messages and reviews stay with other members, without your name.',
        'We keep records of orders, refunds and withdrawals, without your name, email or address. The payment provider and the courier keep their own records.',
        "If you delete a suspended account, we keep a scrambled code (a hash) made from its email address, so that the address can't open a new account.",
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'In Settings you can correct your details, export your data and delete your account. To object to a use of your data or ask anything else, reply to any email from Rehang.',
        'If your account is suspended, you keep these rights. Sign in as usual to export your data or delete your account.',
        "You can also complain to the Information Commissioner's Office.",
      ],
    },
  ],
};

const PROHIBITED_ITEMS: LegalDocument = {
  title: 'Prohibited items',
  summary:
    'Rehang is for clothing, shoes, bags and accessories. We remove the things below, and may suspend whoever lists them.',
  sections: [
    {
      heading: 'Fakes',
      paragraphs: [
        "Counterfeits and replicas, even when you say that they aren't genuine.",
      ],
    },
    {
      heading: "Things that aren't yours to sell",
      paragraphs: [
        "Stolen goods, items that you don't have yet, and police, military or emergency service uniforms in current use.",
      ],
    },
    {
      heading: 'Unhygienic or unsafe items',
      paragraphs: [
        'Worn underwear, soiled items, cosmetics, recalled products, and used safety gear such as helmets.',
      ],
    },
    {
      heading: 'Animal products',
      paragraphs: [
        'Real fur, ivory, and anything made from a protected species.',
      ],
    },
    {
      heading: 'Hateful or sexual content',
      paragraphs: [
        'Items that promote hatred or violence, and sexual items or photos.',
      ],
    },
    {
      heading: "Anything that isn't fashion",
      paragraphs: [
        'Weapons, drugs, alcohol, tobacco, food, electronics, vouchers, tickets and services.',
      ],
    },
    {
      heading: 'Seen one?',
      paragraphs: [
        "Tap the flag on the listing to report it. The seller isn't told who reported it.",
      ],
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  terms: TERMS,
  privacy: PRIVACY,
  prohibitedItems: PROHIBITED_ITEMS,
};

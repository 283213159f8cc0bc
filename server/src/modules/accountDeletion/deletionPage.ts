import type { HtmlPage } from '../../http/htmlPage.ts';

/** The app stores require a public page that explains deletion. */
export const DELETION_PAGE: Omit<HtmlPage, 'url'> = {
  title: 'Delete your Rehang account',
  description: 'You can delete your account and your data at any time.',
  sections: [
    {
      heading: 'How to do it',
      paragraphs: [
        'In the Rehang app, open Profile, then Settings, then Delete account, and confirm with your password. Open orders have to finish first, and the app lists them.',
        'If your account is suspended, sign in as usual, and the app offers to export your data or delete the account.',
        "If you've forgotten your password, reset it from the sign-in screen. If you can't use the app or can't sign in, reply to any email from Rehang and ask us to delete your account.",
      ],
    },
    {
      heading: 'What we erase',
      paragraphs: [
        "You're signed out everywhere and your listings disappear at once. Your profile, addresses, cards, photos, postage labels, notifications and identity documents are erased within 30 days, and usually within the hour.",
        'Your reviews and messages stay with the people you wrote to, shown as from "Deleted member".',
      ],
    },
    {
      heading: 'What we keep',
      paragraphs: [
        'We keep the financial records of orders, refunds and withdrawals, without your name, email or address.',
        'Money in your wallet is never lost. We pay it to your bank account if you have added one, and otherwise record it as owed to you.',
        "If your account is suspended, your wallet is recorded as owed to you, and we keep a one-way hash of your email address so that it can't open a new account.",
      ],
    },
  ],
  appPath: '/settings/delete-account',
};

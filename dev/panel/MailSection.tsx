import type { ReactElement } from 'react';
import { usePolledRoute } from './devApi';

const VISIBLE_EMAIL_COUNT = 20;

export function MailSection(): ReactElement {
  const emails =
    usePolledRoute<{ to: string; subject: string; text: string }[]>(
      '/dev/emails',
    ) ?? [];
  const rows = emails.map(({ to, subject, text }, index) => (
    <li key={index}>
      <details>
        <summary>
          {subject} <small>{to}</small>
        </summary>
        <p className="email">{text}</p>
      </details>
    </li>
  ));

  return (
    <section>
      <h2>Mail outbox</h2>
      {emails.length === 0 && <p>Nothing has been sent yet.</p>}
      <ul>{rows.slice(-VISIBLE_EMAIL_COUNT).reverse()}</ul>
    </section>
  );
}

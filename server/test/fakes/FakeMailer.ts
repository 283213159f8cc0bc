import type { Email, Mailer } from '../../src/providers/Mailer.ts';

export interface FakeMailer extends Mailer {
  outbox: Email[];
  onEmail?: (email: Email) => void;
}

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    outbox: [],
    async sendEmail(email) {
      mailer.outbox.push(email);
      mailer.onEmail?.(email);
    },
  };

  return mailer;
}

import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer.ts';

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport(smtpUrl, { from: sender });

  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}

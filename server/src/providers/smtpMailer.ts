import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer.ts';

/** nodemailer's defaults let a silent server hold a job for 10 minutes. */
const SMTP_TIMEOUT_MS = 30_000;

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: sender },
  );

  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}

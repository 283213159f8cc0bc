import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/providers/smtpMailer.ts';
import { retryFailedJobs } from '../support/jobs.ts';
import { createOrder } from '../support/orders.ts';
import { startSecondServer, useTestServer } from '../support/testServer.ts';
import { createFundedSeller, postWithdrawal } from '../support/wallets.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** While `isDown`, it refuses connections with 421, as a server in an outage does. */
async function startSmtpServer() {
  const state = { isDown: false, messages: [] };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_, callback) {
      const outage = Object.assign(new Error('Unavailable'), {
        responseCode: 421,
      });
      callback(state.isDown ? outage : undefined);
    },
    async onData(stream, { envelope }, callback) {
      state.messages.push({
        to: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
  });

  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;

  return Object.assign(state, {
    mailer: createSmtpMailer(url, 'Rehang <hello@rehang.example>'),
  });
}

function sendEmail(smtp, fields = {}) {
  return smtp.mailer.sendEmail({
    to: 'sam@example.com',
    subject: 'Hello',
    text: 'Hello',
    ...fields,
  });
}

test('an email reaches its recipient from the configured sender', async () => {
  const smtp = await startSmtpServer();

  await sendEmail(smtp);

  expect(smtp.messages).toEqual([
    {
      to: 'sam@example.com',
      source: expect.stringContaining('From: Rehang <hello@rehang.example>'),
    },
  ]);
});

test('markup in an email is sent as plain text', async () => {
  const smtp = await startSmtpServer();

  await sendEmail(smtp, { text: '<script>' });

  expect(smtp.messages[0].source).toMatch(
    /Content-Type: text\/plain[^]*<script>/,
  );
});

test('a line break in a subject adds no header', async () => {
  const smtp = await startSmtpServer();

  await sendEmail(smtp, { subject: 'Sold\r\nBcc: other@example.com' });

  expect(smtp.messages[0].source).not.toMatch(/^Bcc:/m);
});

test('an email that an outage delays is sent once afterwards', async () => {
  const seller = await createFundedSeller(server);
  await server.runJobs();
  const smtp = await startSmtpServer();
  const mailingServer = await startSecondServer(server, {
    mailer: smtp.mailer,
  });

  smtp.isDown = true;
  await postWithdrawal(seller);
  await mailingServer.runJobs();
  const countDuringOutage = smtp.messages.length;

  smtp.isDown = false;
  await retryFailedJobs(mailingServer);

  expect(countDuringOutage).toBe(0);
  expect(smtp.messages).toMatchObject([{ to: seller.email }]);
});

test('an outage fails no order', async () => {
  const smtp = await startSmtpServer();
  const mailingServer = await startSecondServer(server, {
    mailer: smtp.mailer,
  });
  smtp.isDown = true;

  const { order } = await createOrder(mailingServer, { status: 'completed' });

  expect(order.status).toBe('completed');
});

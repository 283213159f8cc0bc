import { expect, onTestFinished, test, vi } from 'vitest';
import { markThreadRead } from '../../../src/modules/chat/readReceipts.ts';
import { createChat, createMessage } from '../../support/chats.ts';
import { retryFailedJobs } from '../../support/jobs.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

function getUnreadEmails() {
  return server.context.mailer.outbox.filter(email =>
    email.subject.includes('unread'),
  );
}

async function createUnreadChat() {
  const chat = await createChat(server);
  await createMessage(server, chat.buyer, chat.thread);
  return chat;
}

test('messages that stay unread for 30 minutes cause one email', async () => {
  const { buyer, seller, thread } = await createUnreadChat();
  await createMessage(server, buyer, thread);

  await server.advanceClock({ minutes: 30 });

  expect(getUnreadEmails()).toMatchObject([
    { to: seller.email, subject: 'You have 2 unread messages' },
  ]);
});

test('the email links to the thread', async () => {
  const { thread } = await createUnreadChat();

  await server.advanceClock({ minutes: 30 });

  expect(getUnreadEmails()[0].text).toContain(`?path=/threads/${thread.id}`);
});

test('no email is sent before 30 minutes', async () => {
  await createUnreadChat();

  await server.advanceClock({ minutes: 29 });

  expect(getUnreadEmails()).toEqual([]);
});

test('further messages cause no second email until the thread is read', async () => {
  const { buyer, thread } = await createUnreadChat();
  await server.advanceClock({ hours: 1 });

  await createMessage(server, buyer, thread);
  await server.advanceClock({ hours: 1 });

  expect(getUnreadEmails()).toHaveLength(1);
});

test('reading the thread cancels the email', async () => {
  const { seller, thread } = await createUnreadChat();

  await markThreadRead(server.context, seller.id, { threadId: thread.id });
  await server.advanceClock({ hours: 1 });

  expect(getUnreadEmails()).toEqual([]);
});

test('a user who muted the messages topic gets no email', async () => {
  const { seller } = await createUnreadChat();
  await server.context.pool.query(
    "UPDATE users SET muted_email_topics = '{messages}' WHERE id = $1",
    [seller.id],
  );

  await server.advanceClock({ hours: 1 });

  expect(getUnreadEmails()).toEqual([]);
});

test('an email that failed is sent by the retry', async () => {
  await createUnreadChat();
  const sendEmail = vi
    .spyOn(server.context.mailer, 'sendEmail')
    .mockRejectedValue(new Error('SMTP is down'));
  onTestFinished(() => sendEmail.mockRestore());
  await server.advanceClock({ hours: 1 });
  sendEmail.mockRestore();

  await retryFailedJobs(server);

  expect(getUnreadEmails()).toHaveLength(1);
});

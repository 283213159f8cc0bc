import { expect, test } from 'vitest';
import { withTransaction } from '../../../src/database/transaction.ts';
import { eraseReportData } from '../../../src/modules/moderation/reportQueries.ts';
import { createChat, createMessage } from '../../support/chats.ts';
import {
  createCase,
  createListingCase,
  listAuditEntries,
} from '../../support/moderation.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

const eraseUser = user =>
  withTransaction(server.context.pool, transaction =>
    eraseReportData(transaction, user.id),
  );

test("erasing an author deletes their cases and the log's reasons", async () => {
  const { id, seller, moderator, decideCase } = await createListingCase(server);
  await decideCase('suspend');

  await eraseUser(seller);

  expect((await moderator.get(`/moderation/cases/${id}`)).status).toBe(404);
  expect(await listAuditEntries(moderator)).toMatchObject([
    { reason: '' },
    { reason: '' },
  ]);
});

test('erasing a reporter keeps the reported message and drops their own', async () => {
  const { buyer, seller, thread } = await createChat(server);
  await createMessage(server, buyer, thread, { text: 'I live in Leeds' });
  const message = await createMessage(server, seller, thread, {
    text: 'Pay by transfer',
  });
  const { getCase } = await createCase(server, 'message', message.id, buyer);

  await eraseUser(buyer);

  expect((await getCase()).evidence).toEqual({
    text: 'Pay by transfer',
    photos: [],
  });
});

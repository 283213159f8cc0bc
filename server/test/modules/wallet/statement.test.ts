import { expect, test } from 'vitest';
import { createOrder } from '../../support/orders.ts';
import { downloadMedia } from '../../support/photos.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';
import { createFundedSeller, postWithdrawal } from '../../support/wallets.ts';

const server = useTestServer();

async function createStatementUrl(user) {
  return (await user.post('/wallet/statement-links')).body.url;
}

async function downloadStatement(user) {
  return String(
    (await downloadMedia(server, await createStatementUrl(user))).body,
  );
}

test('the statement lists every entry with the running balance', async () => {
  const seller = await createFundedSeller(server);
  await postWithdrawal(seller, { amountMinor: 550 });

  const lines = (await downloadStatement(seller)).trim().split('\r\n');

  expect(lines.slice(1)).toEqual([
    expect.stringMatching(
      /,Sale,Order \d+,Leaf print sundress,12.00,0.00,0.00$/,
    ),
    expect.stringMatching(
      /,Sale released,Order \d+,Leaf print sundress,-12.00,12.00,12.00$/,
    ),
    expect.stringMatching(/,Withdrawal,Withdrawal \d+,,0.00,-5.50,6.50$/),
  ]);
});

test.each(['=SUM(A1)', '+1', '-1', '@A1'])(
  'the title %s is written as plain text',
  async title => {
    const { seller } = await createOrder(server, { title });

    expect(await downloadStatement(seller)).toContain(`,'${title},`);
  },
);

test('a statement link expires', async () => {
  const url = await createStatementUrl(await createUser(server));

  await server.advanceClock({ minutes: 31 });

  expect((await downloadMedia(server, url)).status).toBe(404);
});

test("a link's signature opens no other user's statement", async () => {
  const user = await createUser(server);
  const otherUser = await createUser(server);
  const url = (await createStatementUrl(user)).replace(
    `/${user.id}/`,
    `/${otherUser.id}/`,
  );

  expect((await downloadMedia(server, url)).status).toBe(404);
});

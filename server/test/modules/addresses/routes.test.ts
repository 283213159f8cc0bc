import { expect, test } from 'vitest';
import { ADDRESS, createAddress } from '../../support/addresses.ts';
import { useTestServer } from '../../support/testServer.ts';
import { createUser } from '../../support/users.ts';

const server = useTestServer();

test.each(['ls61ab', ' LS6  1AB ', 'ls6-1ab'])(
  'the postcode "%s" is normalised',
  async postcode => {
    const address = await createAddress(await createUser(server), { postcode });

    expect(address.postcode).toBe('LS6 1AB');
  },
);

test('a postcode from outside the UK gets a field error', async () => {
  const user = await createUser(server);

  const { body } = await user.post('/addresses', {
    ...ADDRESS,
    postcode: '90210',
  });

  expect(body.fieldErrors).toEqual({
    postcode: 'Enter a UK postcode like LS6 1AB.',
  });
});

test('a replaced address is listed with its new fields', async () => {
  const user = await createUser(server);
  const { id } = await createAddress(user);

  await user.put(`/addresses/${id}`, { ...ADDRESS, city: 'York' });

  expect((await user.get('/addresses')).body.items).toMatchObject([
    { id, city: 'York' },
  ]);
});

test("another user's address cannot be removed", async () => {
  const { id } = await createAddress(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.delete(`/addresses/${id}`)).status).toBe(404);
});

test('concurrent requests cannot exceed 20 addresses', async () => {
  const user = await createUser(server);

  await Promise.all(
    Array.from({ length: 25 }, () => user.post('/addresses', ADDRESS)),
  );

  expect((await user.get('/addresses')).body.items).toHaveLength(20);
});

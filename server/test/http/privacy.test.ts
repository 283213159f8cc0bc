import { beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { ADDRESS, createAddress } from '../support/addresses.ts';
import { openSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { prepareRequest, sendRequest } from './routes/routeRequests.ts';
import { ROUTE_TABLE, toTestCases } from './routes/routeTable.ts';

let logText = '';

const server = useTestServer({
  dependencies: {
    logger: createLogger('trace', { write: line => (logText += line) }),
  },
});

const PERSONAL_DATA = [
  '@example.com',
  ADDRESS.fullName,
  ADDRESS.line1,
  ADDRESS.postcode,
];

const PUBLIC_READS = ROUTE_TABLE.filter(
  ({ access, request }) => access === 'public' && request.startsWith('GET'),
);

const ROUTES_WITH_SECRETS = ROUTE_TABLE.filter(route =>
  /password|code|address|signedUrl/i.test(JSON.stringify(route)),
);

function findValues(text: string, values) {
  return values.filter(value => value && text.includes(value));
}

beforeEach(() => {
  logText = '';
});

test.for(toTestCases(PUBLIC_READS))(
  '%s returns no email or postal address',
  async ([, route]) => {
    const { caller, request } = await prepareRequest(server, route);

    for (const client of [server.guest, caller]) {
      const { body } = await sendRequest(client, request);
      const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);

      expect(findValues(text, PERSONAL_DATA)).toEqual([]);
    }
  },
);

test.for(toTestCases(ROUTES_WITH_SECRETS))(
  '%s logs no secret or address',
  async ([, route]) => {
    const { caller, request } = await prepareRequest(server, route);

    const { body } = await sendRequest(caller, request);
    await server.runJobs();

    expect(logText).toContain('request completed');
    expect(
      findValues(logText, [
        ...PERSONAL_DATA,
        caller.password,
        caller.token,
        body?.token,
        request.body?.newPassword,
        // The closing quote keeps the digits of a timestamp from matching.
        request.body?.code && `${request.body.code}"`,
        'signature=',
      ]),
    ).toEqual([]);
  },
);

test('opening a socket logs no token', async () => {
  const user = await createUser(server);

  await openSocket(server, user);

  expect(logText).not.toContain(user.token);
});

test('a database error is logged without the values of its row', async ({
  onTestFinished,
}) => {
  const { pool } = server.context;
  await pool.query(
    'ALTER TABLE addresses ADD CONSTRAINT always_fails CHECK (false)',
  );
  onTestFinished(() =>
    pool.query('ALTER TABLE addresses DROP CONSTRAINT always_fails'),
  );

  await expect(createAddress(await createUser(server))).rejects.toThrow(
    'status 500',
  );

  expect(logText).toContain('always_fails');
  expect(findValues(logText, PERSONAL_DATA)).toEqual([]);
});

import { expect, test } from 'vitest';
import { useTestServer } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import {
  getRouteKey,
  listOperations,
  prepareRequest,
  sendRequest,
} from './routes/routeRequests.ts';
import { ROUTE_TABLE, toTestCases } from './routes/routeTable.ts';

const server = useTestServer();

/** The permitted request comes last, and its success proves that the resource exists. */
const EXPECTED_OUTCOMES = {
  public: { signedOut: 'success' },
  signedUrl: { withoutSignature: 404, signedOut: 'success' },
  provider: { signedOut: 401, unrelatedUser: 401 },
  user: { signedOut: 401, permittedUser: 'success' },
  owner: { signedOut: 401, unrelatedUser: 404, permittedUser: 'success' },
  moderator: { signedOut: 401, unrelatedUser: 403, permittedUser: 'success' },
};

test('the route table lists every route of the OpenAPI document', () => {
  const tableKeys = ROUTE_TABLE.map(route => getRouteKey(route.request));

  expect(new Set(tableKeys)).toEqual(
    new Set(listOperations(server).map(({ key }) => key)),
  );
});

test.for(toTestCases(ROUTE_TABLE))(
  '%s has the access that the route table states',
  async ([, route]) => {
    const { caller, request } = await prepareRequest(server, route);
    const senders = {
      signedOut: () => sendRequest(server.guest, request),
      withoutSignature: () => caller.get(request.url.split('?')[0]),
      unrelatedUser: async () => sendRequest(await createUser(server), request),
      permittedUser: () => sendRequest(caller, request),
    };
    const outcomes = {};

    for (const senderName of Object.keys(EXPECTED_OUTCOMES[route.access])) {
      const { status } = await senders[senderName]();
      outcomes[senderName] = status < 300 ? 'success' : status;
    }

    expect(outcomes).toEqual(EXPECTED_OUTCOMES[route.access]);
  },
);

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/testServer.ts';
import {
  createValueArbitrary,
  listInputs,
  listInvalidValues,
  replaceInput,
} from './routes/invalidValues.ts';
import {
  getRouteKey,
  listOperations,
  prepareRequest,
  sendRequest,
} from './routes/routeRequests.ts';
import { ROUTE_TABLE, toTestCases } from './routes/routeTable.ts';

const SEED = 20_270_110;
const RANDOM_RUNS_PER_INPUT = 5;

const server = useTestServer();

test.for(toTestCases(ROUTE_TABLE))(
  '%s answers invalid input without a server error',
  async ([, route]) => {
    const { caller, request } = await prepareRequest(server, route);
    const operation = listOperations(server).find(
      ({ key }) => key === getRouteKey(route.request),
    );

    for (const input of listInputs(operation, request)) {
      const examples = listInvalidValues(input.schema).map(value => [value]);

      await fc.assert(
        fc.asyncProperty(createValueArbitrary(input.schema), async value => {
          const { status } = await sendRequest(
            caller,
            replaceInput(operation, request, input, value),
          );
          expect(
            status,
            `${input.location} ${input.keys.join('.')}`,
          ).toBeLessThan(500);
        }),
        {
          seed: SEED,
          examples,
          numRuns: examples.length + RANDOM_RUNS_PER_INPUT,
        },
      );
    }
  },
);

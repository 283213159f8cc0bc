import fc from 'fast-check';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { ORDER_STATUSES } from '../../src/modules/orders/transitions.ts';
import { findDifferences } from '../../src/reconciliation/findDifferences.ts';
import {
  findNonEmptyQueries,
  findViolatedInvariants,
  UNSETTLED_WORK,
} from '../support/moneyInvariants.ts';
import { useTestServer } from '../support/testServer.ts';
import { commandArbitrary, runCommand } from './commands.ts';
import { createMarket, resetMarket } from './market.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 1629);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);

/** Jobs log their errors instead of throwing, and a 500 is logged too. */
const errorLines = [];
const server = useTestServer({
  dependencies: {
    logger: pino({ level: 'error' }, { write: line => errorLines.push(line) }),
  },
});

const listingsArbitrary = fc.array(
  fc.record({
    priceMinor: fc.integer({ min: 100, max: 500_000 }),
    parcelSize: fc.constantFrom('small', 'small', 'medium', 'large'),
  }),
  { minLength: 12, maxLength: 12 },
);

/** The commands of one step run at the same time. */
const stepsArbitrary = fc.array(
  fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }),
  { maxLength: 100, size: 'max' },
);

/** An order can pass through one deadline in each round. */
async function settleAllWork() {
  server.context.providers.clearFaults();

  for (const duration of [{ hours: 1 }, { days: 6 }, { days: 22 }]) {
    await server.advanceClock(duration);
  }
}

/** Names what the sequence achieved, so that the test cannot pass by doing nothing. */
async function selectOutcomes() {
  const { rows } = await server.context.pool.query(`
    SELECT status AS outcome FROM order_events
    UNION SELECT 'bundle' FROM order_items GROUP BY order_id HAVING count(*) > 1
    UNION SELECT 'discount' FROM orders WHERE discount_minor > 0
    UNION SELECT 'offer' FROM offers WHERE status = 'used'
    UNION SELECT 'withdrawal' FROM withdrawals
  `);

  return rows.map(row => row.outcome);
}

test(
  'no sequence of actions, delays and provider faults loses money or strands an order',
  { timeout: RUN_COUNT * 20_000 },
  async () => {
    const { context } = server;
    const market = await createMarket(server);
    const outcomes = [];

    await fc.assert(
      fc.asyncProperty(
        listingsArbitrary,
        stepsArbitrary,
        async (listings, steps) => {
          errorLines.length = 0;
          await resetMarket(market, listings);

          for (const step of steps) {
            await Promise.all(step.map(command => runCommand(market, command)));
            expect(await findViolatedInvariants(context.pool)).toEqual([]);
          }

          await settleAllWork();

          expect(await findViolatedInvariants(context.pool)).toEqual([]);
          expect(
            await findNonEmptyQueries(context.pool, UNSETTLED_WORK),
          ).toEqual([]);
          expect(await findDifferences(context)).toEqual([]);
          expect(errorLines).toEqual([]);
          outcomes.push(...(await selectOutcomes()));
        },
      ),
      // Concurrent steps do not replay exactly, which would mislead shrinking.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    expect(new Set(outcomes)).toEqual(
      new Set([...ORDER_STATUSES, 'bundle', 'discount', 'offer', 'withdrawal']),
    );
  },
);

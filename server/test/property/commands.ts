import fc from 'fast-check';
import { index, pickByIndex } from './targets.ts';
import { USER_COMMANDS } from './userCommands.ts';

// prettier-ignore
const PROVIDER_METHODS = [
  'authorizePayment', 'capturePayment', 'cancelPayment', 'refundPayment', 'getPayment',
  'createPayout', 'getPayout', 'createLabel', 'getShipment', 'voidLabel',
];

const COMMANDS = {
  ...USER_COMMANDS,

  settlePayout: {
    weight: 1,
    fields: { index, status: fc.constantFrom('paid', 'returned') },
    async run({ server }, { index, status }) {
      const { payouts } = server.context.providers;
      const payout = pickByIndex(await payouts.listPayouts(), index);

      if (payout) {
        await payouts.settlePayout(payout.id, status);
      }
    },
  },

  advanceClock: {
    weight: 3,
    fields: { minutes: fc.constantFrom(1, 1, 16, 61, 2 * 1440, 5 * 1440) },
    run: ({ server }, { minutes }) => server.advanceClock({ minutes }),
  },

  scriptFault: {
    weight: 5,
    fields: {
      method: fc.constantFrom(...PROVIDER_METHODS),
      fault: fc.constantFrom('timeout_before', 'timeout_after', 'refusal'),
    },
    run: ({ server }, { method, fault }) =>
      server.context.providers.scriptFault(method, fault),
  },

  setWebhookMode: {
    weight: 2,
    fields: { mode: fc.constantFrom('held', 'early', 'missing') },
    run: ({ server }, { mode }) =>
      server.context.providers.setWebhookMode(mode),
  },

  deliverWebhooks: {
    weight: 4,
    fields: { isDuplicated: fc.boolean(), isReversed: fc.boolean() },
    run: ({ server }, options) =>
      server.context.providers.deliverWebhooks(options),
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, fields }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields }),
  })),
);

export function runCommand(market, command) {
  return COMMANDS[command.name].run(market, command);
}

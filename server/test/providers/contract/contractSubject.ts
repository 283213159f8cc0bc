import { randomInt, randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { beforeAll } from 'vitest';
import type { OperatorProviders } from '../../../src/providers/operatorProviders.ts';
import { TEST_BANK_ACCOUNTS } from '../../fakes/FakePayoutProvider.ts';
import { TEST_CARDS } from '../../fakes/testCards.ts';
import { createSignedWebhook } from '../../fakes/webhooks.ts';
import { submitHostedPage } from '../../support/hostedPages.ts';
import { type TestServer, useTestServer } from '../../support/testServer.ts';
import type { Sandbox } from './Sandbox.ts';

type ContractSubject = Required<OperatorProviders> & { sandbox: Sandbox };

function createFakeSandbox(server: TestServer): Sandbox {
  const { payouts, courier } = server.context.providers;

  return {
    enterCard: (url, behaviour) =>
      submitHostedPage(server, url, {
        cardNumber: TEST_CARDS[behaviour],
        expiry: '12/99',
        securityCode: '123',
      }),
    completeChallenge: (url, outcome) =>
      submitHostedPage(server, url, { outcome }),
    completeOnboarding: url =>
      submitHostedPage(server, url, {
        sortCode: '000000',
        accountNumber: TEST_BANK_ACCOUNTS[0],
      }),
    completeVerification: (url, outcome) =>
      submitHostedPage(server, url, { outcome }),
    settlePayout: payouts.settlePayout,
    addTrackingEvent: courier.addTrackingEvent,
    async createWebhook(hint) {
      const { payload, headers } = createSignedWebhook(hint);
      return { rawBody: Buffer.from(payload), headers };
    },
  };
}

/** The adapters of the module at `CONTRACT_MODULE`, or else the fakes. */
export function useContractSubject(): ContractSubject {
  const subject = {} as ContractSubject;
  const modulePath = process.env.CONTRACT_MODULE;

  if (modulePath) {
    beforeAll(async () => {
      const module = await import(pathToFileURL(modulePath).href);
      Object.assign(subject, module.default, { sandbox: module.sandbox });
    });
  } else {
    const server = useTestServer();

    beforeAll(() => {
      Object.assign(subject, server.context.providers, {
        sandbox: createFakeSandbox(server),
      });
    });
  }

  return subject;
}

/** Random, because a provider's test environment keeps the records of earlier runs. */
export function createId() {
  return String(randomInt(1, 2 ** 47));
}

export function createMutation(reference = createId()) {
  return { reference, idempotencyKey: randomUUID() };
}

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../support/renderApp';

function mockState(status, reason = null) {
  mockApi.onGet('/me/identity').reply(200, { status, reason });
}

test("the result comes from the server once the provider's page closes", async () => {
  mockState('not_started');
  mockApi
    .onPost('/me/identity/verifications')
    .reply(200, { url: 'https://provider.test/check' });
  mockApi.onPost('/me/identity/refresh').reply(() => {
    mockState('passed');
    return [200, { status: 'passed', reason: null }];
  });
  const { services } = await renderScreen('Identity');

  await pressButton('Start the check');

  expect(services.hostedPages.openPage).toHaveBeenCalledWith(
    'https://provider.test/check',
  );
  expect(screen.getByText("You're verified")).toBeOnTheScreen();
});

test('a failed check gives its reason', async () => {
  mockState('failed', 'The photo was blurred.');

  await renderScreen('Identity');

  expect(screen.getByText('The photo was blurred.')).toBeOnTheScreen();
});

test("a moderator's decision appears without a refresh", async () => {
  mockState('in_review');
  const { emitFrame } = await renderScreen('Identity');

  mockState('passed');
  await emitFrame('notification.new', { isPushEnabled: false });
  await advanceTime();

  expect(screen.getByText("You're verified")).toBeOnTheScreen();
});

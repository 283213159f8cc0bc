import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAccount, createItemDetail } from '../support/fixtures';
import {
  advanceTime,
  mockApi,
  navigationRef,
  pressButton,
  renderApp,
  user,
} from '../support/renderApp';
import { createShow, mockShow } from '../support/shows';

async function emitLink(url) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
  await advanceTime();
}

test("a shared item's link opens the item", async () => {
  mockApi.onGet('/items/10').reply(200, createItemDetail());
  await renderApp();

  await emitLink('https://rehang.example/share/items/10');

  expect(
    screen.getByRole('heading', { name: 'Leaf print sundress' }),
  ).toBeOnTheScreen();
});

test("a shared show's link opens the show", async () => {
  mockApi.onGet(/\/ab12$/).reply(200, createShow());
  mockShow();
  await renderApp();

  await emitLink('https://rehang.example/share/ab12');

  expect(screen.getByRole('button', { name: 'Leave show' })).toBeOnTheScreen();
});

test('a link opened while signed out is followed after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('rehang://items/10');
  mockApi
    .onPost('/auth/login')
    .reply(200, { token: 'token', user: createAccount() });
  await renderApp({ account: null });

  await pressButton('Sign in');
  await user.paste(screen.getByLabelText('Email or username'), 'jo_22');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await pressButton('Sign in');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: '10' },
  });
});

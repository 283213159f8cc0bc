import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createItem, createPage } from '../../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  setOnline,
  user,
} from '../../../support/renderApp';
import { createShow } from '../../../support/shows';

async function renderForm(items = [createItem()]) {
  mockApi.onGet('/users/1/items').reply(200, createPage(items));
  mockApi.onPost('/shows').reply(201, createShow());
  await renderScreen('CreateShow');
}

function pressCheckbox(name) {
  return user.press(screen.getByRole('checkbox', { name }));
}

async function fillForm() {
  await user.paste(screen.getByLabelText('Title'), 'Dresses');
  await pressCheckbox(/Leaf print sundress/);
  await pressCheckbox("I'm 18 or over");
}

test('a show that starts now is created without a time', async () => {
  await renderForm();
  await fillForm();

  await pressButton('Set up camera');

  expect(getRequestBodies('post', '/shows')).toEqual([
    { title: 'Dresses', itemIds: ['10'], isAdultConfirmed: true },
  ]);
});

test('a scheduled show is created with the chosen time', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 17, 40));
  await renderForm();
  await fillForm();

  await pressCheckbox('Tomorrow');
  await pressButton('Half an hour later');
  await pressButton('Schedule show');

  expect(getRequestBodies('post', '/shows')).toMatchObject([
    { scheduledAt: new Date(2027, 0, 11, 18, 30).toISOString() },
  ]);
});

test('an empty form names each missing answer', async () => {
  await renderForm();

  await pressButton('Set up camera');

  expect(screen.getByText('Give your show a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one item.')).toBeOnTheScreen();
  expect(
    screen.getByText('You must be 18 or over to host a show.'),
  ).toBeOnTheScreen();
});

test('a seller with nothing on sale is offered to list an item', async () => {
  await renderForm([createItem({ status: 'sold' })]);

  expect(
    screen.getByRole('button', { name: 'List an item' }),
  ).toBeOnTheScreen();
});

test('going live is disabled offline', async () => {
  await renderForm();

  await setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Reconnect to go live' }),
  ).toBeDisabled();
});

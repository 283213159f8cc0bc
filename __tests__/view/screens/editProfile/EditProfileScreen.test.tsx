import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../support/fixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

test('the uploaded photo is saved with the bio', async () => {
  const avatarUrl = 'https://api.test/media/avatar/a1/detail.webp';
  mockApi.onPost('/media').reply(201, { url: avatarUrl });
  mockApi.onPatch('/me').reply(200, createAccount());
  await renderScreen('EditProfile');

  await pressButton('Add a photo');
  await pressButton('Choose from gallery');
  await user.paste(screen.getByLabelText('Bio'), 'Vintage denim.');
  await pressButton('Save profile');

  expect(getRequestBodies('patch', '/me')).toEqual([
    { avatarUrl, bio: 'Vintage denim.' },
  ]);
});

test('a refused photo is explained', async () => {
  const message = 'Use a JPEG, PNG or WebP photo.';
  mockApi.onPost('/media').reply(415, { code: 'unsupported_photo', message });
  await renderScreen('EditProfile');

  await pressButton('Add a photo');
  await pressButton('Choose from gallery');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('leaving with an unsaved bio asks first', async () => {
  await renderScreen('EditProfile');
  await user.paste(screen.getByLabelText('Bio'), 'Vintage denim.');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

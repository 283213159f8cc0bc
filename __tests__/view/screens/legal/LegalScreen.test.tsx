import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../support/renderApp';

test('a signed-out user can read the privacy notice', async () => {
  await renderScreen('Legal', { document: 'privacy' }, { account: null });

  expect(screen.getByText('Your rights')).toBeOnTheScreen();
});

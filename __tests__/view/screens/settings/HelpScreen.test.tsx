import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../support/renderApp';

test('pressing a question shows its answer', async () => {
  await renderScreen('Help');

  await pressButton('What does selling cost?');

  expect(screen.getByText(/you get the full item price/)).toBeOnTheScreen();
});

import { expect, jest, test } from '@jest/globals';
import { Appearance } from 'react-native';
import { pressControl } from '../../support/discoveryFixtures';
import { renderScreen } from '../../support/renderApp';

test('the selected theme becomes the native appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderScreen('Settings');

  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

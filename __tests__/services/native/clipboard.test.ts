import { expect, jest, test } from '@jest/globals';
import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../../src/services/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copyText writes to the system clipboard', () => {
  clipboard.copyText('RH123456789GB');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('RH123456789GB');
});

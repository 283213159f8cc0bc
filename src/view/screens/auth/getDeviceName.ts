import { Platform } from 'react-native';

/** Names this session in the list of signed-in devices. */
export function getDeviceName(): string | undefined {
  switch (Platform.OS) {
    case 'android':
      return Platform.constants.Model;
    case 'ios':
      return Platform.isPad ? 'iPad' : 'iPhone';
    default:
      return undefined;
  }
}

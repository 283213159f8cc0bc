import type { ScreenDefinition } from '../defineScreen';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  VerifyEmail: undefined;
  ResetPassword: undefined;
  Legal: { document: 'terms' | 'privacy' | 'prohibitedItems' };
};

export const ACCOUNT_SCREENS: ScreenDefinition[] = [];

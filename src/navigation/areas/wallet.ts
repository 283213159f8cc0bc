import type { ScreenDefinition } from '../defineScreen';

export type WalletParamList = {
  Wallet: undefined;
  Withdraw: undefined;
  Cards: undefined;
};

export const WALLET_SCREENS: ScreenDefinition[] = [];

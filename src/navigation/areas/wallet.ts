import { CardsScreen } from '../../view/screens/cards/CardsScreen';
import { WalletScreen } from '../../view/screens/wallet/WalletScreen';
import { WithdrawScreen } from '../../view/screens/wallet/WithdrawScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type WalletParamList = {
  Wallet: undefined;
  Withdraw: undefined;
  Cards: undefined;
};

export const WALLET_SCREENS: ScreenDefinition[] = [
  defineScreen('Wallet', WalletScreen, { path: 'wallet' }),
  defineScreen('Withdraw', WithdrawScreen),
  defineScreen('Cards', CardsScreen, { path: 'settings/cards' }),
];

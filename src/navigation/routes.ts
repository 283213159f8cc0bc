import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AccountParamList } from './areas/account';
import type { AuthParamList } from './areas/auth';
import type { BuyingParamList } from './areas/buying';
import type { ChatParamList } from './areas/chat';
import type { ListingsParamList } from './areas/listings';
import type { ModerationParamList } from './areas/moderation';
import type { ShowsParamList } from './areas/shows';
import type { WalletParamList } from './areas/wallet';
import type { DiscoveryParamList, SearchTabParams } from './areas/discovery';

export type TabParamList = {
  Home: undefined;
  Search: SearchTabParams | undefined;
  Inbox: undefined;
  Account: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AuthParamList &
  BuyingParamList &
  ChatParamList &
  DiscoveryParamList &
  ListingsParamList &
  ModerationParamList &
  ShowsParamList &
  WalletParamList;

export type RouteName = keyof StackParamList;

export type ScreenProps<Name extends RouteName> = StackScreenProps<
  StackParamList,
  Name
>;

// Types every `useNavigation()` call.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

import { CreateShowScreen } from '../../view/screens/shows/create/CreateShowScreen';
import {
  SharedShowScreen,
  ShowScreen,
} from '../../view/screens/shows/ShowScreen';
import { ShowsScreen } from '../../view/screens/shows/ShowsScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type ShowsParamList = {
  Shows: undefined;
  Show: { showId: string };
  SharedShow: { shareSlug: string };
  CreateShow: undefined;
};

export const SHOWS_SCREENS: ScreenDefinition[] = [
  defineScreen('Shows', ShowsScreen, { path: 'shows' }),
  defineScreen('Show', ShowScreen, { path: 'shows/:showId', isModal: true }),
  defineScreen('SharedShow', SharedShowScreen, {
    path: 'share/:shareSlug',
    isModal: true,
  }),
  defineScreen('CreateShow', CreateShowScreen, { path: 'go-live' }),
];

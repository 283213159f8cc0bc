import type { ScreenDefinition } from '../defineScreen';

export type ShowsParamList = {
  Shows: undefined;
  Show: { showId: string };
  CreateShow: undefined;
};

export const SHOWS_SCREENS: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../defineScreen';

export type ModerationParamList = {
  ModeratorConsole: undefined;
};

export const MODERATION_SCREENS: ScreenDefinition[] = [];

import type { ScreenDefinition } from '../defineScreen';

export type ChatParamList = {
  Chat: { threadId: string };
  BlockedMembers: undefined;
};

export const CHAT_SCREENS: ScreenDefinition[] = [];

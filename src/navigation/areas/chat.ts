import { BlockedMembersScreen } from '../../view/screens/blockedMembers/BlockedMembersScreen';
import { ChatScreen } from '../../view/screens/chat/ChatScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type ChatParamList = {
  Chat: { threadId: string };
  BlockedMembers: undefined;
};

export const CHAT_SCREENS: ScreenDefinition[] = [
  defineScreen('Chat', ChatScreen, { path: 'threads/:threadId' }),
  defineScreen('BlockedMembers', BlockedMembersScreen),
];

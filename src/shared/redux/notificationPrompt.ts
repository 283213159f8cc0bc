import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';
import type { Permissions } from '../../services/Permissions';
import { api } from '../api/generatedApi';

/** Asks for the notification permission once the user has something to wait for. */
export function createNotificationPromptMiddleware(
  permissions: Permissions,
): Middleware {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    matcher: isAnyOf(
      api.endpoints.saveSearch.matchFulfilled,
      api.endpoints.publishItem.matchFulfilled,
    ),
    async effect(_, { unsubscribe }) {
      unsubscribe();

      if ((await permissions.getStatus('notifications')) === 'requestable') {
        await permissions.requestPermission('notifications');
      }
    },
  });

  return middleware;
}

import { api, type Notification } from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

export const { useNotificationsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery<Page<Notification>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/notifications' })),
      providesTags: ['Notifications'],
    }),
  }),
});

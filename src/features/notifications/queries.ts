import { readBody, type Schemas } from '@/api/client';
import type { PaginatedQueryDefinition, QueryDefinition } from '@/sync/definitions';

export type AppNotification = Schemas['Notification'];

export const notificationsQuery: PaginatedQueryDefinition<AppNotification> = {
  resource: 'notifications',
  name: 'list',
  fetchPage: (api, _, cursor) => readBody(api.GET('/notifications', { params: { query: { cursor } } })),
};

export const unreadCountQuery: QueryDefinition<Schemas['UnreadCount']> = {
  resource: 'notifications',
  name: 'unreadCount',
  fetchData: (api) => readBody(api.GET('/notifications/unread-count')),
};

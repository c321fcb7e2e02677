import { readBody, type Schemas } from '@/api/client';
import type { QueryDefinition } from '@/sync/definitions';

export type Reminder = Schemas['Reminder'];

export const sessionRemindersQuery: QueryDefinition<Reminder[], string> = {
  resource: 'reminders',
  name: 'bySession',
  fetchData: (api, session) => readBody(api.GET('/reminders', { params: { query: { session } } })),
};

export const reminderSettingsQuery: QueryDefinition<Schemas['ReminderSettings']> = {
  resource: 'reminder-settings',
  name: 'detail',
  isPersisted: true,
  fetchData: (api) => readBody(api.GET('/reminder-settings')),
};

import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';

import { reminderSettingsQuery } from './queries';

export const updateReminderSettingsWrite: WriteDefinition<{ personal_note: string }> = {
  kind: 'reminderSettings.update',
  resources: ['reminder-settings'],
  send: (api, body) => api.PATCH('/reminder-settings', { body }),
  getRowIds: () => [],
  getOptimisticUpdates: (changes) => [
    updateQuery(reminderSettingsQuery, (settings) => ({ ...settings, ...changes })),
  ],
  describeInput: (changes) => ({
    title: i18next.t('reminders:writes.updateSettings'),
    details: [{ label: i18next.t('reminders:template.note'), value: changes.personal_note }],
  }),
};

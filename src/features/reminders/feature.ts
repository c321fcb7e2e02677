import type { ReminderRoutes } from '@/routes/reminders';

import type { Feature } from '../Feature';
import { ReminderTemplateScreen } from './screens/ReminderTemplateScreen';
import { updateReminderSettingsWrite } from './writes';

export const remindersFeature: Feature<ReminderRoutes> = {
  screens: { ReminderTemplate: { component: ReminderTemplateScreen, isForm: true } },
  writes: [updateReminderSettingsWrite],
};

import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { accountQuery } from '@/sync/accountQuery';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { formatCpf } from '@/utils/cpf';

export const updateAccountWrite: WriteDefinition<{
  accountId: string;
  changes: Schemas['PatchedAccountRequest'];
}> = {
  kind: 'account.update',
  // The time zone decides a session's month. Reminders and documents use the name, the CRP and the language.
  resources: ['account', 'sessions', 'reminder-settings', 'documents', 'document-templates'],
  send: (api, { changes }) => api.PATCH('/account', { body: changes }),
  getRowIds: ({ accountId }) => [accountId],
  getOptimisticUpdates: ({ changes }) => [
    updateQuery(accountQuery, (account) => ({ ...account, ...changes })),
  ],
  describeInput: ({ changes }) => ({
    title: i18next.t('accounts:writes.update'),
    details: [
      { label: i18next.t('accounts:fields.name'), value: changes.name },
      { label: i18next.t('accounts:fields.reg_number'), value: changes.reg_number },
      { label: i18next.t('accounts:fields.cpf'), value: formatCpf(changes.cpf ?? '') },
    ],
  }),
  getEditRoute: (_, refusedItemId) => ({ name: 'Profile', params: { refusedItemId } }),
};

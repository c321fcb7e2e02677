import type { Schemas } from '@/api/client';
import { FINANCE_RESOURCES } from '@/features/scheduling/resources';
import { i18next } from '@/i18n';
import { type OptimisticUpdate, updateQuery, type WriteDefinition } from '@/sync/definitions';
import { formatAmount } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';
import { appendRow, removeRow, updateRow } from '@/utils/rows';

import { finishedPackagesQuery, openPackagesQuery, type Package, packageByIdQuery } from '../queries';
import { removeCachedEntries } from './entryUpdates';

type PackageClosing = {
  sessionPackage: Package;
  closedDate: PlainDate;
  body: Schemas['PackageClosingRequest'];
};

/** Takes the package out of the open ones, with its pending installments. */
function removeOpenPackage(packageId: string): OptimisticUpdate[] {
  return [
    updateQuery(openPackagesQuery, (packages) => removeRow(packages, packageId)),
    ...removeCachedEntries(
      (entry) =>
        entry.package === packageId && entry.status === 'pending' && entry.installment_number !== null,
    ),
  ];
}

/** The server creates the installments, so they show once it has the package. */
export const createPackageWrite: WriteDefinition<Required<Schemas['PackageRequest']>> = {
  kind: 'package.create',
  resources: FINANCE_RESOURCES,
  send: (api, body) => api.POST('/packages', { body }),
  getRowIds: ({ id }) => [id],
  getCreatedId: ({ id }) => id,
  getOptimisticUpdates(request) {
    const newPackage = { ...request, closed_date: null, created_at: new Date().toISOString() };
    return [
      updateQuery(openPackagesQuery, (packages) => appendRow(packages, newPackage)),
      updateQuery(packageByIdQuery, (packages, id) =>
        id === request.id ? appendRow(packages, newPackage) : packages,
      ),
    ];
  },
  describeInput: (request, { getPatientName }) => ({
    title: i18next.t('finances:writes.createPackage', { name: getPatientName(request.patient) }),
    details: [
      { label: i18next.t('finances:packageForm.sessionCount'), value: String(request.session_count) },
      { label: i18next.t('finances:packageForm.total'), value: formatAmount(request.total_amount) },
      { label: i18next.t('finances:packages.installments'), value: String(request.installment_count) },
    ],
  }),
  getEditRoute: (_, refusedItemId) => ({ name: 'NewPackage', params: { refusedItemId } }),
};

export const closePackageWrite: WriteDefinition<PackageClosing> = {
  kind: 'package.close',
  resources: FINANCE_RESOURCES,
  send: (api, { sessionPackage: { id }, body }) =>
    api.POST('/packages/{id}/close', { params: { path: { id } }, body }),
  getRowIds: ({ sessionPackage }) => [sessionPackage.id],
  getOptimisticUpdates: ({ sessionPackage: { id }, closedDate }) => [
    ...removeOpenPackage(id),
    updateQuery(packageByIdQuery, (packages) => updateRow(packages, id, { closed_date: closedDate })),
  ],
  describeInput: ({ sessionPackage, body }, { getPatientName }) => ({
    title: i18next.t('finances:writes.closePackage', { name: getPatientName(sessionPackage.patient) }),
    details: [{ label: i18next.t('finances:closing.owedAmount'), value: formatAmount(body.owed_amount) }],
  }),
};

export const deletePackageWrite: WriteDefinition<Package> = {
  kind: 'package.delete',
  resources: FINANCE_RESOURCES,
  send: (api, { id }) => api.DELETE('/packages/{id}', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: (sessionPackage) => [
    ...removeOpenPackage(sessionPackage.id),
    updateQuery(finishedPackagesQuery, (packages) => removeRow(packages, sessionPackage.id)),
    updateQuery(packageByIdQuery, (packages) => removeRow(packages, sessionPackage.id)),
  ],
  describeInput: ({ patient }, { getPatientName }) => ({
    title: i18next.t('finances:writes.deletePackage', { name: getPatientName(patient) }),
    details: [],
  }),
};

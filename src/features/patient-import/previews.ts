import type { ColumnField, ImportPreview, ImportRow, PreviewOptions } from './requests';

const REQUIRED_FIELDS = ['name', 'phone'] as const;
const REPEATABLE_FIELDS: ColumnField[] = ['phone', 'notes', 'ignored'];

export function filterRows(preview: ImportPreview, status: ImportRow['status']): ImportRow[] {
  return preview.rows.filter((row) => row.status === status);
}

/** Returns the options under which the server reads the file as `preview` shows it. */
export function getPreviewOptions(preview: ImportPreview): PreviewOptions {
  return { mapping: preview.columns.map(({ field }) => field), is_month_first: preview.is_month_first };
}

/** Returns a required field that has no column. A guardian's phone also serves as the patient's. */
export function findUnmappedField({ columns }: ImportPreview): (typeof REQUIRED_FIELDS)[number] | undefined {
  const fields = columns.map(({ field }) => (field === 'guardian_phone' ? 'phone' : field));
  return REQUIRED_FIELDS.find((field) => !fields.includes(field));
}

/** Returns the mapping with `field` at `columnIndex`. A field that takes one column leaves its previous one. */
export function assignField(
  { columns }: ImportPreview,
  columnIndex: number,
  field: ColumnField,
): ColumnField[] {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return field;
    }
    return column.field === field && !REPEATABLE_FIELDS.includes(field) ? 'ignored' : column.field;
  });
}

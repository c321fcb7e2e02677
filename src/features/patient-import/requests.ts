import { type ApiClient, buildBinaryBody, readBody, type Schemas } from '@/api/client';
import type { operations } from '@/api/schema';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportRow = Schemas['ImportRow'];
export type ColumnField = Schemas['ImportColumn']['field'];
export type PreviewOptions = NonNullable<operations['patient_import_preview_create']['parameters']['query']>;
type ImportOptions = NonNullable<operations['patient_import_create']['parameters']['query']>;

/** A picked file with the server's reading of it. It exists only in memory. */
export type Spreadsheet = { name: string; content: ArrayBuffer; preview: ImportPreview };

export function fetchPreview(
  api: ApiClient,
  content: ArrayBuffer,
  query: PreviewOptions = {},
): Promise<ImportPreview> {
  return readBody(api.POST('/patient-import/preview', { params: { query }, ...buildBinaryBody(content) }));
}

export function submitImport(
  api: ApiClient,
  content: ArrayBuffer,
  query: ImportOptions,
): Promise<Schemas['ImportResult']> {
  return readBody(api.POST('/patient-import', { params: { query }, ...buildBinaryBody(content) }));
}

import type { Schemas } from '@/api/client';

type TemplateName = Schemas['Document']['template'];

export type DocumentRoutes = {
  Documents: undefined;
  DocumentDetail: { documentId: string };
  NewDocument: { template: TemplateName; patientId: string };
  EditDocument: { documentId: string };
  EditDocumentTemplate: { template: TemplateName; refusedItemId?: string };
};

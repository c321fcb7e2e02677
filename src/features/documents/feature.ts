import type { DocumentRoutes } from '@/routes/documents';

import type { Feature } from '../Feature';
import { DocumentDetailScreen } from './screens/DocumentDetailScreen';
import { DocumentsScreen } from './screens/DocumentsScreen';
import { EditDocumentScreen } from './screens/EditDocumentScreen';
import { EditDocumentTemplateScreen } from './screens/EditDocumentTemplateScreen';
import { NewDocumentScreen } from './screens/NewDocumentScreen';
import { deleteDraftWrite, saveWordingWrite, updateDraftWrite } from './writes';

export const documentsFeature: Feature<DocumentRoutes> = {
  screens: {
    Documents: { component: DocumentsScreen },
    DocumentDetail: { component: DocumentDetailScreen },
    NewDocument: { component: NewDocumentScreen, isForm: true },
    EditDocument: { component: EditDocumentScreen, isForm: true },
    EditDocumentTemplate: { component: EditDocumentTemplateScreen, isForm: true },
  },
  writes: [updateDraftWrite, deleteDraftWrite, saveWordingWrite],
};

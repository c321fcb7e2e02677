import type { DocumentRoutes } from '@/routes/documents';

import type { Feature } from '../Feature';

export const documentsFeature: Feature<DocumentRoutes> = { screens: {}, writes: [] };

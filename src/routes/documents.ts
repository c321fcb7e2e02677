export type DocumentRoutes = { Documents: undefined; DocumentDetail: { documentId: string } };

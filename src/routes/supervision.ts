export type SupervisionRoutes = { SupervisionCase: { caseId: string } };

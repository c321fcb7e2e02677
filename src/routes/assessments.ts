export type AssessmentRoutes = { AssessmentResult: { resultId: string } };

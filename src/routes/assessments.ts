export type AssessmentRoutes = {
  AssessmentResult: { resultId: string };
  InPersonAssessment: { patientId: string; scaleId: string };
  ScalePicker: { patientId: string };
};

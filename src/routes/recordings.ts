export type RecordingRoutes = { SummaryReview: { recordingId: string } };

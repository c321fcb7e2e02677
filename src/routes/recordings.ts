export type RecordingRoutes = {
  Recorder: { recordingId: string };
  /** Shows a stopped recording in any state, and its draft once there is one. */
  SummaryReview: { recordingId: string };
  PendingRecordings: undefined;
};

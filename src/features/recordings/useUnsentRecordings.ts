export function useUnsentRecordings(): {
  recordingCount: number;
  eraseRecordings: (patientId?: string) => Promise<void>;
} {
  return { recordingCount: 0, eraseRecordings: () => Promise.resolve() };
}

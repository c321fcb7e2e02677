import type { Schemas } from '@/api/client';

export type RecordRoutes = {
  WriteNote: { patientId: string; sessionId?: string; isClosing?: boolean; refusedItemId?: string };
  NoteDetail: { noteId: string };
  EditNote: { noteId: string };
  NoteRevisions: { noteId: string };
  /** `localText` is this device's edit, which the server refused with a 412. */
  NoteConflict: { noteId: string; localText: Schemas['NoteTextRequest']; refusedItemId?: string };
  EditFormulation: { patientId: string };
  FormulationRevisions: { patientId: string };
  FormulationConflict: {
    patientId: string;
    localText: Schemas['FormulationTextRequest'];
    refusedItemId?: string;
  };
  ExportRecord: { patientId: string };
};

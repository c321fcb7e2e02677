export type RecordRoutes = { NoteDetail: { noteId: string } };

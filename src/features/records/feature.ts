import type { RecordRoutes } from '@/routes/records';

import type { Feature } from '../Feature';
import { EditFormulationScreen } from './screens/EditFormulationScreen';
import { EditNoteScreen } from './screens/EditNoteScreen';
import { ExportRecordScreen } from './screens/ExportRecordScreen';
import { FormulationConflictScreen } from './screens/FormulationConflictScreen';
import { FormulationRevisionsScreen } from './screens/FormulationRevisionsScreen';
import { NoteConflictScreen } from './screens/NoteConflictScreen';
import { NoteDetailScreen } from './screens/NoteDetailScreen';
import { NoteRevisionsScreen } from './screens/NoteRevisionsScreen';
import { WriteNoteScreen } from './screens/WriteNoteScreen';
import { createNoteWrite, editFormulationWrite, editNoteWrite, moveNoteWrite } from './writes';

export const recordsFeature: Feature<RecordRoutes> = {
  screens: {
    EditFormulation: { component: EditFormulationScreen, isForm: true },
    EditNote: { component: EditNoteScreen, isForm: true },
    ExportRecord: { component: ExportRecordScreen },
    FormulationConflict: { component: FormulationConflictScreen, isForm: true },
    FormulationRevisions: { component: FormulationRevisionsScreen },
    NoteConflict: { component: NoteConflictScreen, isForm: true },
    NoteDetail: { component: NoteDetailScreen },
    NoteRevisions: { component: NoteRevisionsScreen },
    WriteNote: { component: WriteNoteScreen, isForm: true },
  },
  writes: [createNoteWrite, editFormulationWrite, editNoteWrite, moveNoteWrite],
};

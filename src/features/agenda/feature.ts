import {
  createSeriesWrite,
  createSessionWrite,
  editSessionWrite,
  setRenewalWrite,
} from '@/features/scheduling/bookingWrites';
import {
  cancelSessionsWrite,
  changeStatusWrite,
  reopenSessionsWrite,
} from '@/features/scheduling/statusWrites';
import { createTimeOffWrite, deleteTimeOffWrite } from '@/features/scheduling/timeOffWrites';
import type { AgendaRoutes } from '@/routes/agenda';

import type { Feature } from '../Feature';
import { EditSessionScreen } from './screens/EditSessionScreen';
import { NewSessionScreen } from './screens/NewSessionScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';
import { TimeOffScreen } from './screens/TimeOffScreen';
import { UnresolvedSessionsScreen } from './screens/UnresolvedSessionsScreen';

export const agendaFeature: Feature<AgendaRoutes> = {
  screens: {
    EditSession: { component: EditSessionScreen, isForm: true },
    NewSession: { component: NewSessionScreen, isForm: true },
    SessionDetail: { component: SessionDetailScreen },
    TimeOff: { component: TimeOffScreen },
    UnresolvedSessions: { component: UnresolvedSessionsScreen },
  },
  writes: [
    cancelSessionsWrite,
    changeStatusWrite,
    createSeriesWrite,
    createSessionWrite,
    createTimeOffWrite,
    deleteTimeOffWrite,
    editSessionWrite,
    reopenSessionsWrite,
    setRenewalWrite,
  ],
};

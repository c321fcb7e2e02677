import type { SupervisionRoutes } from '@/routes/supervision';

import type { Feature } from '../Feature';
import { CaseDetailScreen } from './screens/CaseDetailScreen';
import { EditCaseScreen, NewCaseScreen } from './screens/CaseFormScreens';
import { GroupDetailScreen } from './screens/GroupDetailScreen';
import { EditGroupScreen, NewGroupScreen } from './screens/GroupFormScreens';
import { CasesScreen, GroupsScreen, MeetingsScreen, OpinionsScreen } from './screens/ListScreens';
import { MeetingDetailScreen } from './screens/MeetingDetailScreen';
import { EditMeetingScreen, NewMeetingScreen } from './screens/MeetingFormScreens';
import { OpinionDetailScreen } from './screens/OpinionDetailScreen';
import { EditOpinionScreen, NewOpinionScreen } from './screens/OpinionFormScreens';
import { createCaseWrite, deleteCaseWrite, updateCaseWrite } from './writes/caseWrites';
import { createGroupWrite, deleteGroupWrite, updateGroupWrite } from './writes/groupWrites';
import { createMeetingWrite, deleteMeetingWrite, updateMeetingWrite } from './writes/meetingWrites';
import { createOpinionWrite, deleteOpinionWrite, updateOpinionWrite } from './writes/opinionWrites';

export const supervisionFeature: Feature<SupervisionRoutes> = {
  screens: {
    SupervisionCases: { component: CasesScreen },
    SupervisionCase: { component: CaseDetailScreen },
    NewSupervisionCase: { component: NewCaseScreen, isForm: true },
    EditSupervisionCase: { component: EditCaseScreen, isForm: true },
    Opinions: { component: OpinionsScreen },
    Opinion: { component: OpinionDetailScreen },
    NewOpinion: { component: NewOpinionScreen, isForm: true },
    EditOpinion: { component: EditOpinionScreen, isForm: true },
    SupervisionGroups: { component: GroupsScreen },
    SupervisionGroup: { component: GroupDetailScreen },
    NewSupervisionGroup: { component: NewGroupScreen, isForm: true },
    EditSupervisionGroup: { component: EditGroupScreen, isForm: true },
    Meetings: { component: MeetingsScreen },
    Meeting: { component: MeetingDetailScreen },
    NewMeeting: { component: NewMeetingScreen, isForm: true },
    EditMeeting: { component: EditMeetingScreen, isForm: true },
  },
  writes: [
    createCaseWrite,
    updateCaseWrite,
    deleteCaseWrite,
    createOpinionWrite,
    updateOpinionWrite,
    deleteOpinionWrite,
    createGroupWrite,
    updateGroupWrite,
    deleteGroupWrite,
    createMeetingWrite,
    updateMeetingWrite,
    deleteMeetingWrite,
  ],
};

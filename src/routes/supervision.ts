export type SupervisionRoutes = {
  SupervisionCases: undefined;
  SupervisionCase: { caseId: string };
  NewSupervisionCase: undefined;
  EditSupervisionCase: { caseId: string };
  Opinions: undefined;
  Opinion: { opinionId: string };
  NewOpinion: { caseId: string };
  EditOpinion: { opinionId: string };
  SupervisionGroups: undefined;
  SupervisionGroup: { groupId: string };
  NewSupervisionGroup: undefined;
  EditSupervisionGroup: { groupId: string };
  Meetings: undefined;
  Meeting: { meetingId: string };
  NewMeeting: { groupId?: string };
  EditMeeting: { meetingId: string };
};

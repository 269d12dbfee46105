import type {Schemas} from '../../../src/shared/api';
import {createId} from '../createId';
import type {Handlers} from '../types';

export function buildOverviewMember(
  fields: Partial<Schemas['OverviewMember']> = {},
): Schemas['OverviewMember'] {
  return {
    id: createId('member'),
    displayName: 'Dev Patel',
    status: 'incomplete',
    quizCount: 0,
    requiredCount: 1,
    correctCount: 0,
    answerCount: 0,
    isBehind: true,
    wasRemindedToday: false,
    ...fields,
  };
}

interface OverviewRecords {
  overview: Schemas['Overview'];
  memberHistory: Schemas['MemberHistory'];
}

export function createOverviewRecords(): OverviewRecords {
  return {
    overview: {
      cycleLength: 'weekly',
      endsAt: '2027-01-18T09:00:00Z',
      requiredCount: 0,
      accuracyGoal: 80,
      setup: {
        hasQuestions: false,
        hasActiveQuiz: false,
        hasStaff: false,
        hasAttempt: false,
      },
      members: [],
      sharedGaps: [],
      openGapCount: 0,
      openReportCount: 0,
      trend: [],
      briefing: [],
    },
    memberHistory: {
      displayName: 'Dev Patel',
      joinedAt: '2027-01-04T15:00:00Z',
      cycles: [],
      attempts: [],
    },
  };
}

export const overviewHandlers: Handlers<'overview'> = {
  'GET /teams/{teamId}/overview': ({store}) => store.overview,
  'GET /teams/{teamId}/members/{memberId}/history': ({store}) =>
    store.memberHistory,
  'POST /teams/{teamId}/reminders': ({store}) => {
    const members = store.overview.members.filter(({isBehind}) => isBehind);
    for (const member of members) {
      member.wasRemindedToday = true;
    }
    return {remindedCount: members.length};
  },
};

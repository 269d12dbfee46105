import type {Schemas} from '../../../src/shared/api';
import {buildCycle} from '../../cycleBuilders';
import type {Handlers} from '../types';

export function createCycleRecords() {
  const cycleSettings: Schemas['CycleSettings'] = {
    rules: {
      cycleLength: 'weekly',
      timezone: 'America/New_York',
      boundaryHour: 4,
      boundaryWeekday: 1,
      requiredPerCycle: 1,
      accuracyGoal: 80,
    },
    autoPilot: {enabled: false, activePerCycle: 3},
    openCycle: buildCycle(),
    dueQuizCount: 2,
    hasCountedAttempts: false,
  };
  const autoPilotPreview: Schemas['AutoPilotPreview'] = {
    startsNow: false,
    startsAt: '2027-01-18T09:00:00Z',
    endsAt: '2027-01-25T09:00:00Z',
    timezone: 'America/New_York',
    activeQuizCount: 0,
    quizzes: [],
    restingNames: [],
  };
  const cycleReminders: Schemas['CycleReminder'][] = [];
  return {cycleSettings, autoPilotPreview, cycleReminders};
}

export const cyclesHandlers: Handlers<'cycles'> = {
  'GET /teams/{teamId}/cycle-settings': ({store}) => store.cycleSettings,
  'PUT /teams/{teamId}/cycle-rules': ({store, body}) => {
    store.cycleSettings.rules = body;
  },
  'PUT /teams/{teamId}/auto-pilot': ({store, body}) => {
    store.cycleSettings.autoPilot = body;
  },
  'GET /teams/{teamId}/auto-pilot/preview': ({store}) => store.autoPilotPreview,
  'GET /teams/{teamId}/cycle-reminders': ({store}) => ({
    reminders: store.cycleReminders,
  }),
};

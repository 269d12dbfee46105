import type {Schemas} from '../src/shared/api';
import {createId} from './memory-server/createId';

export function buildCycle(
  overrides: Partial<Schemas['Cycle']> = {},
): Schemas['Cycle'] {
  return {
    id: createId('cycle'),
    index: 1,
    status: 'open',
    length: 'weekly',
    timezone: 'America/New_York',
    startsAt: '2027-01-11T09:00:00Z',
    endsAt: '2027-01-18T09:00:00Z',
    requiredCount: 1,
    accuracyGoal: 80,
    ...overrides,
  };
}

export function buildLeaderboardEntry(
  overrides: Partial<Schemas['LeaderboardEntry']> = {},
): Schemas['LeaderboardEntry'] {
  return {
    displayName: 'Carla Mendez',
    isFormer: false,
    isCaller: false,
    status: 'met_goal',
    quizCount: 1,
    correctCount: 9,
    answerCount: 10,
    durationMs: 80_000,
    ...overrides,
  };
}

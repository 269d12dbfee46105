import type {Schemas} from '../../src/shared/api';
import {createId} from './createId';
import {findRecord} from './errors';
import {SessionTokens} from './SessionTokens';

export const PASSWORD = 'correct horse';
/** The code in every mail. */
export const MAILED_CODE = '123456';

export interface Account {
  user: Schemas['User'];
  password: string;
  /** Each team as this user sees it. */
  teams: Schemas['Team'][];
}

export function buildTeam(
  overrides: Partial<Schemas['Team']> = {},
): Schemas['Team'] {
  return {
    id: createId('team'),
    name: 'Harbor Grill',
    restaurantType: 'casual',
    role: 'admin',
    membershipId: createId('member'),
    memberCount: 1,
    plan: 'free',
    timezone: 'America/New_York',
    cycleLength: 'weekly',
    requiredPerCycle: 1,
    accuracyGoal: 80,
    autopilot: false,
    ...(overrides.role !== 'staff' && {
      inviteCode: 'K7P2QX',
      inviteUrl: 'https://api.truebite.test/open/join/K7P2QX',
    }),
    ...overrides,
  };
}

export function createAccountRecords() {
  const accounts: Account[] = [];
  const members: Schemas['Member'][] = [];
  const getAccount = (userId: string) =>
    findRecord(accounts, ({user}) => user.id === userId);

  return {
    accounts,
    members,
    sessions: new SessionTokens(),
    getAccount,

    getTeam: (userId: string, teamId: string) =>
      findRecord(getAccount(userId).teams, ({id}) => id === teamId),

    addAccount(overrides: Partial<Schemas['User']> = {}): Account {
      const user: Schemas['User'] = {
        id: createId('user'),
        displayName: 'Ana Ruiz',
        email: 'ana@example.com',
        emailConfirmed: true,
        hasPassword: true,
        language: 'en',
        notifications: {
          quizDue: true,
          reminder: true,
          winner: true,
          gap: true,
          teamActivity: true,
        },
        ...overrides,
      };
      const account = {user, password: PASSWORD, teams: []};
      accounts.push(account);
      return account;
    },
  };
}

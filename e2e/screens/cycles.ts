import type {Page} from '@playwright/test';
import type {ScreenDefinition} from '../review/types';
import {addStaff, createTeam, getSampleMember} from '../support';
import {submitAttempt} from '../support/attempts';
import {grantPro} from '../support/billing';
import {createActiveQuiz} from '../support/content';

const LONG_NAME = 'Guadalupe-Concepción Fernández de la Torre';

async function createLoneStaffMember() {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  return addStaff(admin, 'Ana Ruiz');
}

function openPastWinners(page: Page) {
  return page.getByRole('tab', {name: 'Past winners'}).click();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'leaderboard',
    empty: async () => ({
      account: await createLoneStaffMember(),
      route: {tab: 'Leaderboard'},
    }),
    filled: async () => ({
      account: await getSampleMember('staff'),
      route: {tab: 'Leaderboard'},
    }),
  },
  {
    name: 'leaderboard-small-team',
    loadsData: false,
    async filled() {
      const admin = await createTeam();
      await createActiveQuiz(admin);
      await submitAttempt(await addStaff(admin, LONG_NAME));
      await addStaff(admin, LONG_NAME);
      const account = await addStaff(admin, 'Ana Ruiz');
      return {account, route: {tab: 'Leaderboard'}};
    },
  },
  {
    name: 'past-winners',
    loadsData: false,
    empty: async () => ({
      account: await createLoneStaffMember(),
      route: {tab: 'Leaderboard'},
      interact: openPastWinners,
    }),
    filled: async () => ({
      account: await getSampleMember('staff'),
      route: {tab: 'Leaderboard'},
      interact: openPastWinners,
    }),
  },
  {
    name: 'final-standings',
    async filled() {
      const account = await getSampleMember('staff');
      const {items} = await account.api.get('/teams/{teamId}/cycles', {
        path: account.path,
      });
      const params = {cycleId: items[0].cycle.id};
      return {account, route: {name: 'CycleStandings', params}};
    },
  },
  {
    name: 'cycle-rules',
    empty: async () => ({
      account: await createTeam(),
      route: {name: 'CycleSettings'},
    }),
    filled: async () => ({
      account: await getSampleMember('admin'),
      route: {name: 'CycleSettings'},
    }),
  },
  {
    name: 'timezone-sheet',
    loadsData: false,
    filled: async () => ({
      account: await getSampleMember('admin'),
      route: {name: 'CycleSettings'},
      interact: page => page.getByRole('button', {name: /^Timezone/}).click(),
    }),
  },
  {
    name: 'auto-pilot',
    async empty() {
      const account = await createTeam();
      await grantPro(account);
      return {
        account,
        route: {name: 'AutoPilot'},
        interact: page => page.getByRole('switch').click(),
      };
    },
    filled: async () => ({
      account: await getSampleMember('admin'),
      route: {name: 'AutoPilot'},
    }),
  },
];

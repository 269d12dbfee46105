import type {ScreenDefinition} from '../review/types';
import {addStaff, createTeam, pressButton} from '../support';
import {grantPro, setBillingOutcome} from '../support/billing';

const subscription = {name: 'Subscription'} as const;
const documents = {tab: 'Content', params: {segment: 'documents'}} as const;

async function createProTeam() {
  const admin = await createTeam();
  await grantPro(admin);
  return admin;
}

export const screens: ScreenDefinition[] = [
  {
    name: 'subscription',
    empty: async () => ({account: await createTeam(), route: subscription}),
    filled: async () => ({account: await createProTeam(), route: subscription}),
  },
  {
    name: 'subscription-lapsed',
    loadsData: false,
    async filled() {
      const account = await createProTeam();
      await setBillingOutcome(account, 'lapse');
      return {account, route: subscription};
    },
  },
  {
    name: 'upgrade-sheet',
    loadsData: false,
    filled: async () => ({account: await createTeam(), route: documents}),
  },
  {
    name: 'upgrade-sheet-staff',
    loadsData: false,
    filled: async () => ({
      account: await addStaff(await createTeam()),
      route: {tab: 'Assistant'},
    }),
  },
  {
    name: 'locked-feature',
    filled: async () => ({
      account: await createTeam(),
      route: documents,
      interact: page => pressButton(page, 'Not now'),
    }),
  },
  {
    name: 'activation-code',
    async filled() {
      const account = await createTeam();
      await setBillingOutcome(account, 'code');
      return {
        account,
        route: documents,
        interact: page => pressButton(page, 'Upgrade Harbor Grill'),
      };
    },
  },
];

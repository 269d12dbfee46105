import type {ScreenDefinition} from '../review/types';
import {createAccount, createTeam, joinTeam} from '../support';

export const screens: ScreenDefinition[] = [
  {
    name: 'team-choice',
    empty: async () => ({account: await createAccount()}),
    async filled() {
      const account = await createAccount();
      await createTeam('Harbor Grill', account);
      const otherAdmin = await createTeam(
        'La Cocina de la Abuela Guadalupe, Centro Histórico',
      );
      await joinTeam(otherAdmin, account);
      return {account};
    },
  },
  {
    name: 'create-team',
    loadsData: false,
    filled: async () => ({
      account: await createAccount(),
      route: {name: 'CreateTeam'},
    }),
  },
  {
    name: 'join-team',
    loadsData: false,
    empty: async () => ({
      account: await createAccount(),
      route: {name: 'JoinTeam'},
    }),
    filled: async () => ({
      account: await createAccount(),
      route: {name: 'JoinTeam', params: {code: 'K7P2QX'}},
    }),
  },
];

import type {Scenario, ScreenDefinition} from '../review/types';
import {addStaff, createTeam, getSampleMember, type Member} from '../support';

function openPerson(account: Member, memberId: string): Scenario {
  return {account, route: {name: 'Person', params: {memberId}}};
}

export const screens: ScreenDefinition[] = [
  {
    name: 'admin-home',
    filled: async () => ({account: await getSampleMember('admin')}),
    empty: async () => ({account: await createTeam()}),
  },
  {
    name: 'admin-home-trend',
    filled: async () => ({
      account: await getSampleMember('admin'),
      interact: page =>
        page
          .getByRole('heading', {name: 'Accuracy trend'})
          .evaluate(heading => heading.scrollIntoView()),
    }),
  },
  {
    name: 'person',
    async filled() {
      const {team} = await getSampleMember('staff');
      return openPerson(await getSampleMember('admin'), team.membershipId);
    },
    async empty() {
      const admin = await createTeam();
      const {team} = await addStaff(admin);
      return openPerson(admin, team.membershipId);
    },
  },
];

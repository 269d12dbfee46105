import type {AppRoute} from '../../test/appRoute';
import type {ScreenDefinition} from '../review/types';
import {addStaff, createTeam, getSampleMember, pressButton} from '../support';

const TEAM_MISTAKES: AppRoute = {tab: 'Team', params: {segment: 'mistakes'}};

function defineScreen(
  name: string,
  role: 'admin' | 'staff',
  route: AppRoute,
): ScreenDefinition {
  return {
    name,
    filled: async () => ({account: await getSampleMember(role), route}),
    async empty() {
      const admin = await createTeam();
      return {account: role === 'admin' ? admin : await addStaff(admin), route};
    },
  };
}

export const screens: ScreenDefinition[] = [
  defineScreen('my-map', 'staff', {tab: 'MyMap'}),
  defineScreen('my-mistakes', 'staff', {
    tab: 'MyMap',
    params: {segment: 'mistakes'},
  }),
  defineScreen('team-map', 'admin', {tab: 'Team'}),
  defineScreen('team-mistakes', 'admin', TEAM_MISTAKES),
  {
    name: 'person-picker',
    filled: async () => ({
      account: await getSampleMember('admin'),
      route: TEAM_MISTAKES,
      interact: page => pressButton(page, 'Choose a person'),
    }),
  },
  {
    name: 'topic-questions',
    async filled() {
      const account = await getSampleMember('staff');
      const {topics} = await account.api.get('/teams/{teamId}/map', {
        path: account.path,
      });
      return {
        account,
        route: {name: 'TopicQuestions', params: {topicId: topics[0].id}},
      };
    },
  },
];

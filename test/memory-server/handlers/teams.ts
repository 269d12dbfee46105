import {buildTeam} from '../accounts';
import {createFieldError, removeRecord} from '../errors';
import type {Handlers, RequestOf} from '../types';

function removeTeam({
  store,
  userId,
  path,
}: Pick<RequestOf<'DELETE /teams/{teamId}'>, 'store' | 'userId' | 'path'>) {
  removeRecord(store.getAccount(userId).teams, ({id}) => id === path.teamId);
}

export const teamsHandlers: Handlers<'teams'> = {
  'GET /teams': ({store, userId}) => ({items: store.getAccount(userId).teams}),
  'POST /teams': ({store, userId, body}) => {
    const team = buildTeam(body);
    store.getAccount(userId).teams.push(team);
    return team;
  },
  'POST /teams/join': ({store, userId, body}) => {
    const invitingTeam = store.accounts
      .flatMap(account => account.teams)
      .find(({inviteCode}) => inviteCode === body.code);
    if (!invitingTeam) {
      throw createFieldError('code', 'invite_code_unknown');
    }
    const {id, name} = invitingTeam;
    const team = buildTeam({id, name, role: 'staff'});
    store.getAccount(userId).teams.push(team);
    return team;
  },
  'PUT /teams/{teamId}': ({store, userId, path, body}) =>
    Object.assign(store.getTeam(userId, path.teamId), body),
  'POST /teams/{teamId}/invite-code': ({store, userId, path}) =>
    Object.assign(store.getTeam(userId, path.teamId), {
      inviteCode: 'M4R9TW',
      inviteUrl: 'https://api.truebite.test/open/join/M4R9TW',
    }),
  'DELETE /teams/{teamId}': removeTeam,
  'POST /teams/{teamId}/leave': removeTeam,
};

import {findRecord, removeRecord} from '../errors';
import type {Handlers} from '../types';

export const membersHandlers: Handlers<'members'> = {
  'GET /teams/{teamId}/members': ({store}) => ({items: store.members}),
  'PUT /teams/{teamId}/members/{memberId}/role': ({store, path, body}) => {
    findRecord(store.members, ({id}) => id === path.memberId).role = body.role;
  },
  'DELETE /teams/{teamId}/members/{memberId}': ({store, path}) =>
    removeRecord(store.members, ({id}) => id === path.memberId),
};

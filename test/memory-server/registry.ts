import {createAccountRecords} from './accounts';
import {authHandlers} from './handlers/auth';
import {membersHandlers} from './handlers/members';
import {profileHandlers} from './handlers/profile';
import {teamsHandlers} from './handlers/teams';
import type {Handler, Route} from './types';

/** Creates the empty records of every area. */
export function createStore() {
  return {
    ...createAccountRecords(),
  };
}

export type Store = ReturnType<typeof createStore>;

/** A route that is missing here fails the type check. */
export const handlers: {[R in Route]: Handler<R>} = {
  ...authHandlers,
  ...membersHandlers,
  ...profileHandlers,
  ...teamsHandlers,
};

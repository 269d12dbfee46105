import {createAccountRecords} from './accounts';
import {attemptsHandlers, createAttemptRecords} from './handlers/attempts';
import {authHandlers} from './handlers/auth';
import {createHomeRecords, homeHandlers} from './handlers/home';
import {membersHandlers} from './handlers/members';
import {profileHandlers} from './handlers/profile';
import {teamsHandlers} from './handlers/teams';
import type {Handler, Route} from './types';

/** Creates the empty records of every area. */
export function createStore() {
  return {
    ...createAccountRecords(),
    ...createAttemptRecords(),
    ...createHomeRecords(),
  };
}

export type Store = ReturnType<typeof createStore>;

/** A route that is missing here fails the type check. */
export const handlers: {[R in Route]: Handler<R>} = {
  ...attemptsHandlers,
  ...authHandlers,
  ...homeHandlers,
  ...membersHandlers,
  ...profileHandlers,
  ...teamsHandlers,
};

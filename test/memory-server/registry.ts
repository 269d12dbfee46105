import {createAccountRecords} from './accounts';
import {attemptsHandlers, createAttemptRecords} from './handlers/attempts';
import {authHandlers} from './handlers/auth';
import {createHomeRecords, homeHandlers} from './handlers/home';
import {createKnowledgeRecords, knowledgeHandlers} from './handlers/knowledge';
import {membersHandlers} from './handlers/members';
import {createOverviewRecords, overviewHandlers} from './handlers/overview';
import {profileHandlers} from './handlers/profile';
import {teamsHandlers} from './handlers/teams';
import type {Handler, Route} from './types';

/** Creates the empty records of every area. */
export function createStore() {
  return {
    ...createAccountRecords(),
    ...createAttemptRecords(),
    ...createHomeRecords(),
    ...createKnowledgeRecords(),
    ...createOverviewRecords(),
  };
}

export type Store = ReturnType<typeof createStore>;

/** A route that is missing here fails the type check. */
export const handlers: {[R in Route]: Handler<R>} = {
  ...attemptsHandlers,
  ...authHandlers,
  ...homeHandlers,
  ...knowledgeHandlers,
  ...membersHandlers,
  ...overviewHandlers,
  ...profileHandlers,
  ...teamsHandlers,
};

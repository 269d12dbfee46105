import {createAccountRecords} from './accounts';
import {createContentRecords} from './contentRecords';
import {assistantHandlers, createAssistantRecords} from './handlers/assistant';
import {attemptsHandlers, createAttemptRecords} from './handlers/attempts';
import {authHandlers} from './handlers/auth';
import {contentHandlers} from './handlers/content';
import {createCycleRecords, cyclesHandlers} from './handlers/cycles';
import {billingHandlers} from './handlers/billing';
import {createDocumentRecords, documentsHandlers} from './handlers/documents';
import {createGapRecords, gapsHandlers} from './handlers/gaps';
import {createHomeRecords, homeHandlers} from './handlers/home';
import {createKnowledgeRecords, knowledgeHandlers} from './handlers/knowledge';
import {
  createLeaderboardRecords,
  leaderboardHandlers,
} from './handlers/leaderboard';
import {membersHandlers} from './handlers/members';
import {
  createNotificationRecords,
  notificationsHandlers,
} from './handlers/notifications';
import {createOverviewRecords, overviewHandlers} from './handlers/overview';
import {profileHandlers} from './handlers/profile';
import {teamsHandlers} from './handlers/teams';
import {createTransferRecords, transferHandlers} from './handlers/transfer';
import type {Handler, Route} from './types';

/** Creates the empty records of every area. */
export function createStore() {
  return {
    ...createAccountRecords(),
    ...createAssistantRecords(),
    ...createAttemptRecords(),
    ...createContentRecords(),
    ...createGapRecords(),
    ...createCycleRecords(),
    ...createDocumentRecords(),
    ...createHomeRecords(),
    ...createLeaderboardRecords(),
    ...createKnowledgeRecords(),
    ...createNotificationRecords(),
    ...createOverviewRecords(),
    ...createTransferRecords(),
  };
}

export type Store = ReturnType<typeof createStore>;

/** A route that is missing here fails the type check. */
export const handlers: {[R in Route]: Handler<R>} = {
  ...assistantHandlers,
  ...attemptsHandlers,
  ...authHandlers,
  ...contentHandlers,
  ...billingHandlers,
  ...gapsHandlers,
  ...cyclesHandlers,
  ...documentsHandlers,
  ...homeHandlers,
  ...leaderboardHandlers,
  ...knowledgeHandlers,
  ...membersHandlers,
  ...notificationsHandlers,
  ...overviewHandlers,
  ...profileHandlers,
  ...teamsHandlers,
  ...transferHandlers,
};

import type {Schemas} from '../../../src/shared/api';
import {buildCycle} from '../../cycleBuilders';
import {findRecord} from '../errors';
import type {Handlers} from '../types';

const PAGE_SIZE = 2;

export function createLeaderboardRecords() {
  const leaderboard: Schemas['Leaderboard'] = {
    cycle: buildCycle(),
    entries: [],
  };
  /** Newest first. */
  const pastLeaderboards: Schemas['Leaderboard'][] = [];
  return {leaderboard, pastLeaderboards};
}

export const leaderboardHandlers: Handlers<'leaderboard'> = {
  'GET /teams/{teamId}/leaderboard': ({store}) => store.leaderboard,
  'GET /teams/{teamId}/cycles': ({store, query}) => {
    const remaining = store.pastLeaderboards.filter(
      ({cycle}) => cycle.index < (query?.beforeIndex ?? Infinity),
    );
    const items = remaining.slice(0, PAGE_SIZE).map(({cycle, entries}) => ({
      cycle,
      winner: entries.find(({rank}) => rank === 1),
    }));
    const hasMore = remaining.length > PAGE_SIZE;
    return {
      items,
      nextBeforeIndex: hasMore ? items.at(-1)?.cycle.index : undefined,
    };
  },
  'GET /teams/{teamId}/cycles/{cycleId}/leaderboard': ({store, path}) =>
    findRecord(store.pastLeaderboards, ({cycle}) => cycle.id === path.cycleId),
};

import type {Schemas} from '../../../src/shared/api';
import {createId} from '../createId';
import {findRecord} from '../errors';
import type {Handlers} from '../types';

type Gap = Schemas['Gap'];

export function buildGap(values: Partial<Gap> = {}): Gap {
  return {
    id: createId('gap'),
    question: 'Can I swap a shift by text?',
    status: 'open',
    reason: 'not_covered',
    askCount: 1,
    lastAskedAt: '2027-01-11T15:00:00Z',
    ...values,
  };
}

export function createGapRecords() {
  const gaps: Gap[] = [];
  return {gaps};
}

export const gapsHandlers: Handlers<'gaps'> = {
  'GET /teams/{teamId}/gaps': ({store, query}) => ({
    items: store.gaps.filter(gap => gap.status === query.status),
  }),
  'POST /teams/{teamId}/gaps/{gapId}/resolve': ({store, path}) => {
    findRecord(store.gaps, gap => gap.id === path.gapId).status = 'resolved';
  },
};

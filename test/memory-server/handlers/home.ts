import type {Schemas} from '../../../src/shared/api';
import {buildHome} from '../../attemptBuilders';
import {findRecord} from '../errors';
import type {Handlers} from '../types';

export function createHomeRecords() {
  const previews: Schemas['QuizCards'][] = [];
  return {home: buildHome(), previews};
}

export const homeHandlers: Handlers<'home'> = {
  'GET /teams/{teamId}/home': ({store}) => store.home,
  'GET /teams/{teamId}/quizzes/{quizId}/preview': ({store, path}) =>
    findRecord(store.previews, ({id}) => id === path.quizId),
};

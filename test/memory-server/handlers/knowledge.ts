import type {Schemas} from '../../../src/shared/api';
import {findRecord} from '../errors';
import {createId} from '../createId';
import type {Handlers} from '../types';

export function buildProgress(
  fields: Partial<Schemas['KnowledgeProgress']> = {},
): Schemas['KnowledgeProgress'] {
  return {
    questionCount: 0,
    knownCount: 0,
    learningCount: 0,
    unaskedCount: 0,
    state: 'unasked',
    ...fields,
  };
}

export function buildMistake(
  fields: Partial<Schemas['Mistake']> = {},
): Schemas['Mistake'] {
  return {
    questionId: createId('question'),
    statement: 'The Caesar dressing is safe for a guest with a fish allergy.',
    answer: false,
    explanation: 'It contains anchovies.',
    topicName: 'Allergens',
    wrongCount: 8,
    answerCount: 12,
    ...fields,
  };
}

interface KnowledgeRecords {
  knowledgeMap: Schemas['KnowledgeMap'];
  topicQuestionPages: Schemas['TopicQuestionPage'][];
  teamMap: Schemas['TeamMap'];
  memberMistakes: Schemas['Mistake'][];
  teamMistakes: Schemas['Mistake'][];
}

export function createKnowledgeRecords(): KnowledgeRecords {
  return {
    knowledgeMap: {total: buildProgress(), topics: []},
    topicQuestionPages: [],
    teamMap: {accuracyGoal: 80, topics: [], members: []},
    memberMistakes: [],
    teamMistakes: [],
  };
}

export const knowledgeHandlers: Handlers<'knowledge'> = {
  'GET /teams/{teamId}/map': ({store}) => store.knowledgeMap,
  'GET /teams/{teamId}/map/topics/{topicId}': ({store, path}) =>
    findRecord(
      store.topicQuestionPages,
      ({topic}) => topic.id === path.topicId,
    ),
  'GET /teams/{teamId}/team-map': ({store}) => store.teamMap,
  'GET /teams/{teamId}/mistakes': ({store}) => ({
    items: store.memberMistakes,
    totalCount: store.memberMistakes.length,
  }),
  'GET /teams/{teamId}/team-mistakes': ({store}) => ({
    items: store.teamMistakes,
    totalCount: store.teamMistakes.length,
  }),
};

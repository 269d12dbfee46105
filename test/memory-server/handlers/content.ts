import type {Schemas} from '../../../src/shared/api';
import {
  buildQuestion,
  buildQuestionReport,
  buildQuiz,
  buildTopic,
} from '../contentRecords';
import {findRecord, removeRecord} from '../errors';
import type {Store} from '../registry';
import type {Handlers} from '../types';

const PAGE_SIZE = 50;

function buildPage<Item>(items: Item[], offset = 0) {
  const end = offset + PAGE_SIZE;
  return {
    items: items.slice(offset, end),
    totalCount: items.length,
    nextOffset: end < items.length ? end : undefined,
  };
}

function findById<Item extends {id: string}>(records: Item[], id: string) {
  return findRecord(records, record => record.id === id);
}

function addRecord<Item>(records: Item[], record: Item): Item {
  records.unshift(record);
  return record;
}

function countQuestions(store: Store, status: Schemas['Question']['status']) {
  return store.questions.filter(question => question.status === status).length;
}

export const contentHandlers: Handlers<'content'> = {
  'GET /teams/{teamId}/content-summary': ({store}) => ({
    approvedCount: countQuestions(store, 'approved'),
    draftCount: countQuestions(store, 'draft'),
    needsReviewCount: store.questions.filter(({needsReview}) => needsReview)
      .length,
    openReportCount: store.questionReports.length,
  }),

  'GET /teams/{teamId}/topics': ({store}) => ({items: store.topics}),
  'PUT /teams/{teamId}/topics/{topicId}': ({store, path, body}) => {
    Object.assign(findById(store.topics, path.topicId), body);
  },
  'POST /teams/{teamId}/topics/{topicId}/merge': ({store, path}) =>
    removeRecord(store.topics, ({id}) => id === path.topicId),

  'GET /teams/{teamId}/questions': ({store, query}) =>
    buildPage(
      store.questions.filter(
        ({id, statement, status, topicId, source, needsReview}) =>
          status !== 'discarded' &&
          statement.includes(query.search ?? '') &&
          (!query.status || query.status === status) &&
          (!query.topicId || query.topicId === topicId) &&
          (!query.sourceDocumentId ||
            query.sourceDocumentId === source?.documentId) &&
          (!query.needsReview || needsReview) &&
          (!query.ids || query.ids.includes(id)),
      ),
      query.offset,
    ),
  'POST /teams/{teamId}/questions': ({store, body}) => {
    if (!store.topics.some(({name}) => name === body.topicName)) {
      store.topics.push(buildTopic({name: body.topicName}));
    }
    return addRecord(store.questions, buildQuestion(body));
  },
  'GET /teams/{teamId}/questions/{questionId}': ({store, path}) =>
    findById(store.questions, path.questionId),
  'PUT /teams/{teamId}/questions/{questionId}': ({store, path, body}) =>
    Object.assign(findById(store.questions, path.questionId), body),
  'PUT /teams/{teamId}/questions/{questionId}/status': ({store, path, body}) =>
    Object.assign(findById(store.questions, path.questionId), body),
  'POST /teams/{teamId}/translation-drafts': ({body}) => ({
    statement: `[${body.targetLanguage}] ${body.statement}`,
    explanation: `[${body.targetLanguage}] ${body.explanation}`,
  }),

  'GET /teams/{teamId}/quizzes': ({store, query}) =>
    buildPage(store.quizzes, query.offset),
  'POST /teams/{teamId}/quizzes': ({store, body}) =>
    addRecord(store.quizzes, buildQuiz(body)),
  'GET /teams/{teamId}/quizzes/{quizId}': ({store, path}) =>
    findById(store.quizzes, path.quizId),
  'PUT /teams/{teamId}/quizzes/{quizId}': ({store, path, body}) =>
    Object.assign(findById(store.quizzes, path.quizId), body),

  'POST /teams/{teamId}/questions/{questionId}/reports': ({
    store,
    path,
    body,
  }) => {
    const question = buildQuestion({id: path.questionId});
    addRecord(store.questionReports, buildQuestionReport({...body, question}));
  },
  'GET /teams/{teamId}/question-reports': ({store, query}) =>
    buildPage(store.questionReports, query.offset),
  'POST /teams/{teamId}/question-reports/{reportId}/dismiss': ({store, path}) =>
    removeRecord(store.questionReports, ({id}) => id === path.reportId),
};

import type {Schemas} from '../../../src/shared/api';
import type {Handlers} from '../types';

type StarterPack = Schemas['StarterPack'];

export function createTransferRecords() {
  return {
    starterPacks: [] as StarterPack[],
    /** The rows that any uploaded spreadsheet yields. */
    importRows: [] as Schemas['ImportRow'][],
  };
}

export function buildStarterPack(
  title: string,
  values: Partial<StarterPack> = {},
): StarterPack {
  const questions = [1, 2].map(number => ({
    statement: `${title} statement ${number}`,
    answer: number === 1,
    explanation: `${title} explanation ${number}`,
  }));
  return {
    id: title.toLowerCase(),
    title,
    description: `About ${title}`,
    suggested: false,
    added: false,
    quizzes: [{title: `${title} quiz`, questions}],
    ...values,
  };
}

/** Returns the bytes that the download named `name` serves. */
export function buildDownload(name: 'template' | 'questions' | 'record') {
  return Uint8Array.from(name, character => character.charCodeAt(0)).buffer;
}

export const transferHandlers: Handlers<'transfer'> = {
  'GET /teams/{teamId}/starter-packs': ({store}) => ({
    edition: 'FDA Food Code 2022',
    items: store.starterPacks,
  }),
  'POST /teams/{teamId}/starter-packs': ({store, body}) => {
    const packs = store.starterPacks.filter(({id}) =>
      body.packIds.includes(id),
    );
    packs.forEach(pack => (pack.added = true));
    const quizzes = packs.flatMap(pack => pack.quizzes);
    return {
      quizCount: quizzes.length,
      questionCount: quizzes.flatMap(quiz => quiz.questions).length,
    };
  },
  'POST /teams/{teamId}/question-import/preview': ({store}) => ({
    rows: store.importRows,
  }),
  'POST /teams/{teamId}/question-import': ({store}) => ({
    quizCount: 0,
    questionCount: store.importRows.filter(row => !row.problem).length,
  }),
  'POST /teams/{teamId}/quiz-copies': ({body}) => ({
    quizCount: body.quizIds.length,
    questionCount: 0,
  }),
  'GET /teams/{teamId}/question-import/template': () =>
    buildDownload('template'),
  'GET /teams/{teamId}/question-export': () => buildDownload('questions'),
  'GET /teams/{teamId}/training-record': () => buildDownload('record'),
};

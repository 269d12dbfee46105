import type {Schemas} from '../../src/shared/api';
import type {Member} from './accounts';

export function createQuestion(
  admin: Member,
  values: Partial<Schemas['QuestionRequest']> & {statement: string},
) {
  return admin.api.post('/teams/{teamId}/questions', {
    path: admin.path,
    body: {answer: true, topicName: 'Closing', ...values},
  });
}

/** Creates approved questions, "<topic> statement 1" and so on. Even numbers are false. */
export async function createQuestions(
  admin: Member,
  count: number,
  topicName = 'Closing',
) {
  const questions: Schemas['Question'][] = [];
  for (let number = 1; number <= count; number++) {
    questions.push(
      await createQuestion(admin, {
        statement: `${topicName} statement ${number}`,
        answer: number % 2 === 1,
        explanation: `${topicName} explanation ${number}`,
        topicName,
      }),
    );
  }
  return questions;
}

export function createQuiz(
  admin: Member,
  title: string,
  questions: {id: string}[],
  status: Schemas['Quiz']['status'] = 'active',
) {
  return admin.api.post('/teams/{teamId}/quizzes', {
    path: admin.path,
    body: {title, questionIds: questions.map(({id}) => id), status},
  });
}

/** Creates and activates a quiz of new questions, in a topic named `title`. */
export async function createActiveQuiz(
  admin: Member,
  {title = 'Closing', questionCount = 5} = {},
) {
  const questions = await createQuestions(admin, questionCount, title);
  return {...(await createQuiz(admin, title, questions)), questions};
}

import type {Page} from '@playwright/test';
import type {AppRoute} from '../../test/appRoute';
import type {Scenario, ScreenDefinition} from '../review/types';
import {withConfirmation} from '../review/withConfirmation';
import {addStaff, createTeam, fillField, pressButton} from '../support';
import {answerCards} from '../support/attempts';
import {createActiveQuiz, createQuestion, createQuiz} from '../support/content';

const LONGEST_QUESTION = {
  statement:
    'When a guest mentions a shellfish allergy, the server may still offer the fries, because the breaded shrimp and the potatoes go into separate baskets even though they share the oil of the same fryer.',
  answer: false,
  explanation:
    'Shrimp protein stays in the oil and coats whatever is fried next, so separate baskets make no difference. Offer the baked potato or the side salad instead, write the allergy on the ticket, and tell the chef in person before the order is started. Carry the plate to the table on its own.',
  topicName: 'Allergens',
  translatedStatement:
    'Si un cliente tiene alergia a los mariscos, se le pueden ofrecer papas fritas, porque van en una canastilla distinta a la de los camarones aunque compartan el aceite.',
  translatedExplanation:
    'La proteína del camarón queda en el aceite. Ofrece la papa al horno o la ensalada y avisa al chef.',
};

const QUESTIONS = [
  {statement: 'Fryers are drained while the oil is hot.', answer: false},
  {statement: 'The walk-in log is signed at close.'},
  {statement: 'Floor mats are hosed down every night.'},
  {statement: 'Sesame is a major allergen.', topicName: 'Allergens'},
  {statement: 'Soup is held at 135°F or above.', topicName: 'Temperatures'},
];

async function createContent() {
  const admin = await createTeam();
  const questions = await Promise.all(
    QUESTIONS.map(values => createQuestion(admin, values)),
  );
  await createQuestion(admin, {
    statement: 'Open vermouth is kept in the fridge.',
    topicName: 'Bar',
    status: 'draft',
  });
  const question = await createQuestion(admin, LONGEST_QUESTION);
  await createQuiz(admin, 'Summer patio', questions, 'archived');
  await createQuiz(admin, 'New autumn menu', questions.slice(2), 'draft');
  await createQuiz(admin, 'Closing checklist', questions);
  const quiz = await createQuiz(
    admin,
    'Allergens, cross-contact and what to tell the guest',
    [question, ...questions],
  );
  const ana = await addStaff(admin, 'Ana Ruiz');
  await ana.api.post('/teams/{teamId}/questions/{questionId}/reports', {
    path: {...ana.path, questionId: questions[2].id},
    body: {reason: 'outdated', comment: 'The morning porter does this now.'},
  });
  return {admin, question, quiz};
}

type Content = Awaited<ReturnType<typeof createContent>>;

function showFilled(
  getRoute: (content: Content) => AppRoute,
  interact?: Scenario['interact'],
) {
  return async () => {
    const content = await createContent();
    return {account: content.admin, route: getRoute(content), interact};
  };
}

function showEmpty(route: AppRoute) {
  return async () => ({account: await createTeam(), route});
}

function defineList(name: string, route: AppRoute): ScreenDefinition {
  return {name, empty: showEmpty(route), filled: showFilled(() => route)};
}

const pressButtons =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names) {
      await pressButton(page, name);
    }
  };

const getQuestionRoute = ({question}: Content): AppRoute => ({
  name: 'QuestionEditor',
  params: {questionId: question.id},
});
const getQuizRoute = ({quiz}: Content): AppRoute => ({
  name: 'QuizEditor',
  params: {quizId: quiz.id},
});
const getTopicsRoute = (): AppRoute => ({name: 'Topics'});

export const screens: ScreenDefinition[] = [
  defineList('quizzes', {tab: 'Content'}),
  defineList('questions', {tab: 'Content', params: {segment: 'questions'}}),
  defineList('topics', {name: 'Topics'}),
  defineList('reports', {name: 'QuestionReports'}),
  {
    name: 'add-sheet',
    filled: showFilled(() => ({tab: 'Content'}), pressButtons('Add content')),
  },
  {
    name: 'question-editor',
    empty: showEmpty({name: 'QuestionEditor'}),
    filled: showFilled(getQuestionRoute),
  },
  {
    name: 'question-translation',
    filled: showFilled(getQuestionRoute, page =>
      page
        .getByRole('checkbox', {name: 'The translation matches'})
        .scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'retire-dialog',
    filled: withConfirmation(showFilled(getQuestionRoute), 'Retire question'),
  },
  {
    name: 'discard-dialog',
    filled: withConfirmation(
      showFilled(getQuestionRoute, page =>
        fillField(page, 'Statement', 'The fries are gluten-free.'),
      ),
      'Back',
    ),
  },
  {
    name: 'quiz-editor',
    empty: showEmpty({name: 'QuizEditor'}),
    filled: showFilled(getQuizRoute),
  },
  {
    name: 'question-picker',
    filled: showFilled(getQuizRoute, pressButtons(/Pick questions/)),
  },
  {
    name: 'archive-dialog',
    filled: withConfirmation(showFilled(getQuizRoute), 'Archive quiz'),
  },
  {
    name: 'rename-topic-sheet',
    filled: showFilled(getTopicsRoute, pressButtons(/Allergens/)),
  },
  {
    name: 'merge-topic-sheet',
    filled: showFilled(getTopicsRoute, pressButtons(/Allergens/, /Merge into/)),
  },
  {
    name: 'merge-topic-dialog',
    filled: withConfirmation(
      showFilled(getTopicsRoute, pressButtons(/Allergens/, /Merge into/)),
      /^Closing/,
    ),
  },
  {
    name: 'report-sheet',
    async filled() {
      const admin = await createTeam();
      const account = await addStaff(admin, 'Ana Ruiz');
      const {id: quizId} = await createActiveQuiz(admin);
      return {
        account,
        route: {name: 'Quiz', params: {mode: 'quiz', quizId}},
        async interact(page) {
          await answerCards(page, 'True', 5);
          await page
            .getByRole('button', {name: 'Report a problem'})
            .first()
            .click();
        },
      };
    },
  },
];

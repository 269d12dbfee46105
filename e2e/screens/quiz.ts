import type {Page} from '@playwright/test';
import type {Schemas} from '../../src/shared/api';
import type {Scenario, ScreenDefinition} from '../review/types';
import {addStaff, createTeam, getSampleMember, pressButton} from '../support';
import {answerCards, dragCard, submitAttempt} from '../support/attempts';
import {createActiveQuiz, createQuestion, createQuiz} from '../support/content';

const CARD_COUNT = 5;

const TYPICAL_TEXT = {
  statement: 'The Caesar dressing is safe for a guest with a fish allergy.',
  explanation: 'It contains anchovies. Offer the lemon vinaigrette instead.',
};

const LONGEST_TEXT = {
  statement:
    'Si un cliente avisa que tiene alergia a los frutos secos, basta con retirar las nueces de la ensalada ya preparada y servirla en el mismo plato, siempre que el encargado del turno esté de acuerdo.',
  explanation:
    'Retirar el ingrediente no elimina los restos que quedan en la comida y en el plato. Prepara la ensalada de nuevo con utensilios limpios, cámbiate los guantes, avisa al encargado del turno y lleva el plato por separado para que no toque ningún otro pedido de la mesa ni de la barra de servicio.',
};

/** Creates a due quiz of false statements. */
async function createStaffWithQuiz(text = TYPICAL_TEXT) {
  const admin = await createTeam();
  const questions = [];
  for (let index = 0; index < CARD_COUNT; index++) {
    questions.push(
      await createQuestion(admin, {
        ...text,
        statement: `${index + 1}. ${text.statement}`,
        answer: false,
        topicName: 'Allergens',
      }),
    );
  }
  const quiz = await createQuiz(admin, 'Allergens', questions);
  return {admin, quiz, staff: await addStaff(admin)};
}

function playQuiz(interact?: Scenario['interact'], text = TYPICAL_TEXT) {
  return async (): Promise<Scenario> => {
    const {staff, quiz} = await createStaffWithQuiz(text);
    const params = {mode: 'quiz', quizId: quiz.id} as const;
    return {account: staff, route: {name: 'Quiz', params}, interact};
  };
}

/** Answers, then holds the card so that its feedback stays. */
function holdFeedback(label: string) {
  return async (page: Page) => {
    await pressButton(page, label);
    await page.getByTestId('quiz-feedback').hover();
    await page.mouse.down();
  };
}

/** Edits the Home response, for a state that would need the shared clock to move. */
function showEditedHome(editHome: (home: Schemas['StaffHome']) => void) {
  return async (): Promise<Scenario> => ({
    account: await getSampleMember('staff'),
    async interact(page) {
      await page.route('**/teams/*/home', async route => {
        const response = await route.fetch();
        const home = await response.json();
        editHome(home);
        await route.fulfill({response, json: home});
      });
      await page.reload();
    },
  });
}

export const screens: ScreenDefinition[] = [
  {
    name: 'staff-home',
    empty: async () => ({account: await addStaff(await createTeam())}),
    async filled() {
      const {admin, staff} = await createStaffWithQuiz();
      for (const title of ['Closing checklist', 'Safe temperatures']) {
        const {id} = await createActiveQuiz(admin, {title, questionCount: 10});
        await submitAttempt(staff, {quizId: id, wrongCount: 1});
      }
      return {account: staff};
    },
  },
  {
    name: 'staff-home-win',
    filled: showEditedHome(home => {
      home.wonCycleId = home.cycle.id;
    }),
  },
  {
    name: 'staff-home-resting',
    filled: showEditedHome(home => {
      home.progress.isResting = true;
    }),
  },
  {name: 'card', filled: playQuiz()},
  {
    name: 'card-longest',
    loadsData: false,
    filled: playQuiz(undefined, LONGEST_TEXT),
  },
  {
    name: 'card-dragged',
    filled: async () => ({
      ...(await playQuiz(page => dragCard(page, 100))()),
      hasMotion: true,
    }),
  },
  {name: 'feedback-correct', filled: playQuiz(holdFeedback('False'))},
  {name: 'feedback-wrong', filled: playQuiz(holdFeedback('True'))},
  {
    name: 'feedback-longest',
    filled: playQuiz(holdFeedback('True'), LONGEST_TEXT),
  },
  {
    name: 'results',
    filled: playQuiz(async page => {
      await answerCards(page, 'True', 1);
      await answerCards(page, 'False', CARD_COUNT - 1);
    }),
  },
];

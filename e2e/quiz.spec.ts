import {expect, test, type Page} from '@playwright/test';
import {
  addStaff,
  createTeam,
  loadApp,
  openApp,
  pressButton,
  type Member,
} from './support';
import {
  answerCards,
  dragCard,
  getHome,
  submitAttempt,
} from './support/attempts';
import {createQuestion, createQuiz} from './support/content';
import {API_URL} from './support/settings';

const CARD_COUNT = 5;

/** Returns a staff member with one due quiz whose statements are all false. */
async function createStaffWithQuiz() {
  const admin = await createTeam();
  const questions = [];
  for (let number = 1; number <= CARD_COUNT; number++) {
    questions.push(
      await createQuestion(admin, {
        statement: `Dish ${number} is free of nuts.`,
        answer: false,
        explanation: `Dish ${number} contains walnuts.`,
        translatedStatement: `El plato ${number} no lleva nueces.`,
        translatedExplanation: `El plato ${number} lleva nuez de Castilla.`,
        confirmTranslation: true,
      }),
    );
  }
  await createQuiz(admin, 'Allergens', questions);
  return addStaff(admin);
}

/** Waits until the query cache, which is written once a second, holds the cards. */
function waitForDownload(page: Page, {user}: Member) {
  return page.waitForFunction(
    key => localStorage.getItem(key)?.includes('contains walnuts'),
    `storage:users/${user.id}/cache/queries`,
  );
}

test('acceptance 4: swiping right on a false statement shows red and counts as wrong', async ({
  page,
}) => {
  await openApp(page, await createStaffWithQuiz());
  await pressButton(page, 'Start Allergens');

  await dragCard(page, 160);
  await page.mouse.up();

  const feedback = page.getByTestId('quiz-feedback');
  await expect(feedback).toHaveCSS('background-color', 'rgb(200, 30, 30)');
  await expect(feedback).toContainText(/Dish \d contains walnuts/);
  await answerCards(page, 'False', CARD_COUNT - 1);
  await expect(page.getByLabel('Wrong: 1')).toBeVisible();
  await expect(page.getByLabel('New rank: #1')).toBeVisible();
});

test('acceptance 9: a quiz finished offline is stored once, even when resent', async ({
  page,
  context,
}) => {
  const ana = await createStaffWithQuiz();
  await openApp(page, ana);
  await page.getByText('Ready offline').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Start Allergens');
  await answerCards(page, 'False', CARD_COUNT);
  await pressButton(page, 'Done');
  await expect(page.getByText(/offline\. 1 result waiting/)).toBeVisible();

  // The server stores the first send, but its reply never reaches the phone.
  await page.route(
    `${API_URL}/attempts`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const resend = page.waitForResponse(`${API_URL}/attempts`);
  await context.setOffline(false);

  expect(await (await resend).json()).toMatchObject({kind: 'counted'});
  await expect(page.getByText(/result waiting/)).toBeHidden();
  const {progress, review} = await getHome(ana);
  expect(progress).toMatchObject({completedCount: 1, answerCount: CARD_COUNT});
  // A second stored attempt would have made every question known.
  expect(review.learningCount).toBe(CARD_COUNT);
});

test('a short drag springs back without answering', async ({page}) => {
  await openApp(page, await createStaffWithQuiz());
  await pressButton(page, 'Start Allergens');

  await dragCard(page, 20);
  await page.mouse.up();

  await expect(page.getByTestId('quiz-card')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
  await expect(page.getByText('1 of 5')).toBeVisible();
});

for (const [reducedMotion, expectedTransform] of [
  ['no-preference', /^matrix\(0\.99\d+, 0\.\d+/],
  ['reduce', /^matrix\(1, 0, 0, 1, [1-9]/],
] as const) {
  test(`a dragged card tilts unless motion is reduced: ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await openApp(page, await createStaffWithQuiz());
    await pressButton(page, 'Start Allergens');

    await dragCard(page, 100);

    await expect(page.getByTestId('quiz-card')).toHaveCSS(
      'transform',
      expectedTransform,
    );
  });
}

test('a press held through the feedback does not answer the next card', async ({
  page,
}) => {
  await openApp(page, await createStaffWithQuiz());
  await pressButton(page, 'Start Allergens');
  await pressButton(page, 'False');

  await page.mouse.down();
  await page.getByText('2 of 5').waitFor();
  await page.mouse.up();

  await expect(
    page.getByRole('progressbar', {name: 'Cards answered'}),
  ).toHaveAttribute('aria-valuenow', '1');
});

test('a quiz resumes at the next card after a reload', async ({page}) => {
  await openApp(page, await createStaffWithQuiz());
  await pressButton(page, 'Start Allergens');
  await answerCards(page, 'True', 2);

  await loadApp(page);
  await pressButton(page, 'Resume Allergens');

  await expect(page.getByText('3 of 5')).toBeVisible();
});

test('a cold start without the server opens a downloaded quiz', async ({
  page,
}) => {
  const ana = await createStaffWithQuiz();
  await openApp(page, ana);
  await waitForDownload(page, ana);
  await page.route(`${API_URL}/**`, route => route.abort());

  await loadApp(page);
  await pressButton(page, 'Start Allergens');
  await pressButton(page, 'False');

  await expect(page.getByTestId('quiz-feedback')).toContainText('Correct');
});

test('staff: a review updates the map and leaves the ranking alone', async ({
  page,
}) => {
  const ana = await createStaffWithQuiz();
  await submitAttempt(ana, {wrongCount: 1});
  const expectedProgress = (await getHome(ana)).progress;
  await openApp(page, ana);

  await page.getByText('Review 5 cards').click();
  await answerCards(page, 'False', CARD_COUNT);

  await expect(page.getByText(/Reviews update your map/)).toBeVisible();
  const {progress, review} = await getHome(ana);
  expect(review.learningCount).toBe(1);
  expect(progress).toEqual(expectedProgress);
});

test.describe(() => {
  test.use({locale: 'es-MX'});

  test('staff: a Spanish speaker sees translated cards', async ({page}) => {
    await openApp(page, await createStaffWithQuiz());

    await pressButton(page, 'Empezar Allergens');
    await expect(page.getByText(/El plato \d no lleva nueces/)).toBeVisible();
    await pressButton(page, 'Verdadero');

    await expect(page.getByText(/lleva nuez de Castilla/)).toBeVisible();
  });
});

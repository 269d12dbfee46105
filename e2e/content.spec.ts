import {expect, test, type Page} from '@playwright/test';
import type {Schemas} from '../src/shared/api';
import {
  addStaff,
  createTeam,
  fillField,
  navigate,
  openApp,
  pressButton,
  type Member,
} from './support';
import {answerCards} from './support/attempts';
import {grantPro} from './support/billing';
import {createActiveQuiz} from './support/content';
import {API_URL} from './support/settings';

const STATEMENTS = [
  'Fryer oil cools before it is drained.',
  'The walk-in log is signed at close.',
  'Floor mats are hosed down every night.',
  'The gas valve is shut at close.',
  'Knives are washed by hand.',
];

function tickCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', {name}).click();
}

/** Returns the due quiz's statements as they are served to a phone set to Spanish. */
async function getSpanishStatements(page: Page, {api, team}: Member) {
  const response = await page.request.get(`${API_URL}/teams/${team.id}/home`, {
    headers: {
      'Accept-Language': 'es',
      Authorization: `Bearer ${await api.getAccessToken()}`,
    },
  });
  const home: Schemas['StaffHome'] = await response.json();
  return home.quizzes[0].cards.map(card => card.statement);
}

test('acceptance 3: an activated quiz is due on staff Home', async ({page}) => {
  const admin = await createTeam();
  const ana = await addStaff(admin, 'Ana');
  await openApp(page, admin, {tab: 'Content'});

  await pressButton(page, /Write a question/);
  await fillField(page, 'Topic', 'Closing');
  for (const statement of STATEMENTS) {
    await fillField(page, 'Statement', statement);
    await page.getByRole('radio', {name: 'True'}).click();
    await pressButton(page, 'Save and add another');
    await expect(page.getByLabel('Statement', {exact: true})).toHaveValue('');
  }
  await pressButton(page, 'Back');

  await pressButton(page, /Make a quiz/);
  await fillField(page, 'Title', 'Closing checklist');
  await pressButton(page, /Pick questions/);
  for (const statement of STATEMENTS) {
    await tickCheckbox(page, statement);
  }
  await pressButton(page, 'Done · 5 of 10');
  await pressButton(page, 'Activate');
  await expect(page.getByText('Due now')).toBeVisible();

  await openApp(page, ana);
  await expect(page.getByText('Due this week')).toBeVisible();
  await expect(page.getByText('Closing checklist')).toBeVisible();
});

test('manager: a translation reaches Spanish readers only while it is confirmed', async ({
  page,
}) => {
  const admin = await createTeam();
  await grantPro(admin);
  const ana = await addStaff(admin, 'Ana');
  const [{id: questionId, statement}] = (await createActiveQuiz(admin))
    .questions;
  const editorRoute = {name: 'QuestionEditor', params: {questionId}} as const;
  const saveAndGetSpanishStatements = async () => {
    await pressButton(page, 'Save');
    await expect(
      page.getByRole('heading', {name: 'Edit question'}),
    ).toBeHidden();
    return getSpanishStatements(page, ana);
  };
  await openApp(page, admin, editorRoute);

  await pressButton(page, /Add a translation/);
  await pressButton(page, /Draft it for me/);
  await expect(page.getByLabel('Statement in Spanish')).toHaveValue(
    `[es] ${statement}`,
  );
  await fillField(page, 'Statement in Spanish', 'El aceite se drena frío.');
  await tickCheckbox(page, 'The translation matches the original');
  expect(await saveAndGetSpanishStatements()).toContain(
    'El aceite se drena frío.',
  );

  await navigate(page, editorRoute);
  await fillField(page, 'Statement', 'Oil is drained every night.');
  expect(await saveAndGetSpanishStatements()).toContain(
    'Oil is drained every night.',
  );
});

test('staff: a problem reported from Results is fixed by the manager', async ({
  page,
}) => {
  const admin = await createTeam();
  const ana = await addStaff(admin, 'Ana');
  const quiz = await createActiveQuiz(admin);
  await openApp(page, ana, {
    name: 'Quiz',
    params: {mode: 'quiz', quizId: quiz.id},
  });
  await answerCards(page, 'True', 5);

  await page.getByRole('button', {name: 'Report a problem'}).first().click();
  await page.getByRole('radio', {name: 'The answer is wrong'}).click();
  await fillField(page, 'Details (optional)', 'Chef told us the opposite.');
  await pressButton(page, 'Send report');
  await expect(page.getByText('Your manager has been told.')).toBeVisible();

  await openApp(page, admin, {tab: 'Content'});
  await pressButton(page, /1 problem reported by staff/);
  await expect(page.getByText('Chef told us the opposite.')).toBeVisible();
  await pressButton(page, 'Fix');
  await page.getByRole('radio', {name: 'True'}).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Nothing to fix')).toBeVisible();
});

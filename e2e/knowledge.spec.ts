import {expect, test} from '@playwright/test';
import {addStaff, createTeam, openApp, pressButton} from './support';
import {submitAttempt} from './support/attempts';
import {createActiveQuiz, createQuestions} from './support/content';

test('acceptance 7: two correct answers make a question known, and a wrong one returns it to learning', async ({
  page,
}) => {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  const ana = await addStaff(admin);
  await submitAttempt(ana);
  await submitAttempt(ana);

  await openApp(page, ana);
  await page.getByRole('tab', {name: 'My map'}).click();
  await pressButton(page, /^100%, Closing, .*Known$/);
  const question = page
    .getByTestId('topic-question')
    .filter({hasText: 'Closing statement 1'});
  await expect(question).toContainText('Known');

  await submitAttempt(ana, {wrongCount: 1});
  await expect(question).toContainText('Learning');
});

test('acceptance 8: a topic with a 40 % average is highlighted against an 80 % goal', async ({
  page,
}) => {
  const admin = await createTeam();
  const allergens = await createActiveQuiz(admin, {title: 'Allergens'});
  const closing = await createActiveQuiz(admin, {title: 'Closing'});
  const ana = await addStaff(admin);
  for (let round = 0; round < 2; round++) {
    await submitAttempt(ana, {quizId: allergens.id, wrongCount: 3});
    await submitAttempt(ana, {quizId: closing.id, wrongCount: 1});
  }

  await openApp(page, admin);
  await page.getByRole('tab', {name: 'Team', exact: true}).click();
  await expect(page.getByLabel('Team, Allergens: 40% known')).toBeVisible();
  await expect(
    page.getByText('Allergens is below your 80% goal'),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', {name: /below goal/}),
  ).toHaveAccessibleName('Allergens, below goal');
});

test('manager: names and topics stay in view while Team map scrolls', async ({
  page,
}) => {
  const admin = await createTeam();
  await Promise.all(
    Array.from({length: 8}, (_, index) =>
      createQuestions(admin, 1, `Topic ${index + 1}`),
    ),
  );
  await Promise.all(
    Array.from({length: 9}, (_, index) => addStaff(admin, `Cook ${index + 1}`)),
  );
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, admin, {tab: 'Team'});

  const lastCell = page.getByRole('button', {name: /^Cook 9, Topic 8/});
  await expect(lastCell).not.toBeInViewport();
  await lastCell.scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('button', {name: 'Cook 9.', exact: true}),
  ).toBeInViewport();
  await expect(page.getByRole('heading', {name: /^Topic 8/})).toBeInViewport();

  await lastCell.click();
  await expect(page.getByText('Topic 8 statement 1')).toBeVisible();
});

test('manager: switches Mistakes from the team to one person', async ({
  page,
}) => {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  await submitAttempt(await addStaff(admin, 'Ana Ruiz'), {wrongCount: 1});
  await submitAttempt(await addStaff(admin, 'Ben Kim'), {wrongCount: 2});
  await openApp(page, admin, {tab: 'Team'});

  await page.getByRole('tab', {name: 'Mistakes'}).click();
  await expect(page.getByTestId('mistake')).toContainText([
    '2 of 2 wrong',
    '1 of 2 wrong',
  ]);
  await pressButton(page, 'Choose a person');
  await page.getByRole('radio', {name: 'Ana Ruiz'}).click();
  await expect(page.getByTestId('mistake')).toHaveText([/1 of 1 wrong/]);
});

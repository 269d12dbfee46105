import {expect, test} from '@playwright/test';
import {
  addStaff,
  createAccount,
  createTeam,
  fillField,
  openApp,
  pressButton,
} from './support';
import {submitAttempt} from './support/attempts';
import {createActiveQuiz} from './support/content';
import {chooseFile} from './support/documents';
import {
  createTwoTeams,
  MENU_QUESTIONS,
  readSharedFile,
} from './support/transfer';

test('manager: gets from a new team to an active starter quiz and the invite code in at most 8 taps', async ({
  page,
}) => {
  const account = await createAccount();
  await openApp(page, account, {name: 'CreateTeam'});
  await fillField(page, 'Team name', 'Harbor Grill');
  await pressButton(page, 'Create team');
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(
    "addEventListener('pointerdown', () => countTap(), true)",
  );

  await pressButton(page, /Add a starter pack/);
  await pressButton(page, /Add \d packs/);

  const [team] = (await account.api.get('/teams')).items;
  await expect(
    page.getByText(String(team.inviteCode), {exact: true}),
  ).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(8);
  const {items} = await account.api.get('/teams/{teamId}/quizzes', {
    path: {teamId: team.id},
  });
  expect(items[0]).toMatchObject({status: 'active', isDue: true});
});

test('manager: previews a starter pack and adds it for the staff', async ({
  page,
}) => {
  const admin = await createTeam();
  const staff = await addStaff(admin);
  const {items} = await admin.api.get('/teams/{teamId}/starter-packs', {
    path: admin.path,
  });
  const [{title, quizzes}] = items;
  await openApp(page, admin, {name: 'StarterPacks'});

  await pressButton(page, `Preview ${title}`);
  for (const {statement} of quizzes.flatMap(quiz => quiz.questions)) {
    await expect(page.getByText(statement, {exact: true})).toBeVisible();
  }
  await pressButton(page, 'Add this pack');
  await expect(page.getByText(`${quizzes.length} quizzes added`)).toBeVisible();

  await openApp(page, staff);
  await expect(page.getByText(quizzes[0].title, {exact: true})).toBeVisible();
});

test('manager: imports a spreadsheet, sees the skipped rows and goes on to make a quiz', async ({
  page,
}) => {
  await openApp(page, await createTeam(), {tab: 'Content'});
  await pressButton(page, /Import a spreadsheet/);

  await chooseFile(page, 'Choose a file', 'Notes.csv', 'Call the supplier\n');
  await expect(page.getByRole('alert')).toContainText(
    'names the Statement and Answer columns',
  );
  await chooseFile(
    page,
    'Choose a file',
    'Menu.csv',
    Buffer.from(MENU_QUESTIONS, 'latin1'),
  );
  await expect(
    page.getByText('The jalapeño poppers contain dairy.'),
  ).toBeVisible();
  await expect(page.getByText(/^Row \d+$/).first()).toHaveText('Row 9');
  await expect(page.getByText('Write TRUE or FALSE')).toBeVisible();
  await expect(page.getByText('1 duplicate')).toBeVisible();
  await pressButton(page, 'Import 5 questions');

  await expect(page.getByText('5 questions imported')).toBeVisible();
  await pressButton(page, 'Make a quiz');
  await expect(page.getByRole('heading', {name: 'New quiz'})).toBeVisible();
});

test('manager: imports the template as it is', async ({page}) => {
  await openApp(page, await createTeam(), {name: 'ImportQuestions'});

  const template = await readSharedFile(page, 'Get the template');
  await chooseFile(page, 'Choose a file', 'Template.csv', template);

  await expect(page.getByText('2 ready')).toBeVisible();
});

test('manager: exports the questions, and importing the export finds only duplicates', async ({
  page,
}) => {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  await openApp(page, admin, {tab: 'Content'});

  await pressButton(page, 'Add content');
  const file = await readSharedFile(page, /Export questions/);
  await pressButton(page, 'Add content');
  await pressButton(page, /Import a spreadsheet/);
  await chooseFile(page, 'Choose a file', 'Questions.csv', file);

  expect(file).toContain('Closing statement 2,FALSE,Closing explanation 2');
  await expect(page.getByText('5 duplicates')).toBeVisible();
});

test('manager: copies a quiz to another team, where it is a draft', async ({
  page,
}) => {
  const {source} = await createTwoTeams();
  await openApp(page, source, {name: 'CopyQuizzes'});

  await page.getByRole('checkbox', {name: /Wine list/}).click();
  await pressButton(page, 'Copy 1 quiz');
  await pressButton(page, 'Open Dockside Bar');

  await expect(page.getByRole('heading', {name: 'Drafts'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Wine list.*5 questions/}),
  ).toBeVisible();
  await expect(page.getByText('Closing checklist')).toBeHidden();
});

test('manager: saves the training record of the team and of one person', async ({
  page,
}) => {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  await submitAttempt(await addStaff(admin, 'Ana Ruiz'), {wrongCount: 1});
  await submitAttempt(await addStaff(admin, '=Ben'));
  await openApp(page, admin, {name: 'TrainingRecord'});

  const teamRecord = await readSharedFile(page, 'Save or share');
  await pressButton(page, /^Who/);
  await page.getByRole('radio', {name: 'Ana Ruiz'}).click();
  const personRecord = await readSharedFile(page, 'Save or share');

  expect(teamRecord).toContain("'=Ben,Closing");
  expect(personRecord).toMatch(/Ana Ruiz,Closing,[\d :-]+,4,5,80,40,counted/);
  expect(personRecord).not.toContain('Ben');
});

import {expect, test} from '@playwright/test';
import {addStaff, createTeam, openApp, pressButton} from './support';
import {submitAttempt} from './support/attempts';
import {createActiveQuiz} from './support/content';

/** Ana meets the goal, Ben is below it and Cam has not started. */
async function createTeamWithResults() {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  const [ana, ben, cam] = await Promise.all(
    ['Ana Ruiz', 'Ben Kim', 'Cam Lee'].map(name => addStaff(admin, name)),
  );
  await submitAttempt(ana, {wrongCount: 1});
  await submitAttempt(ben, {wrongCount: 4});
  return {admin, cam};
}

test('manager: the set-up checklist gives way to the summary', async ({
  page,
}) => {
  const admin = await createTeam();
  await openApp(page, admin);
  await expect(page.getByText('0 of 4 steps done')).toBeVisible();

  await createActiveQuiz(admin);
  const ana = await addStaff(admin);
  await expect(page.getByText('3 of 4 steps done')).toBeVisible();

  await submitAttempt(ana);
  await expect(page.getByText('1 person has met the goal')).toBeVisible();
});

test('manager: Home shows who is behind and the shared gap', async ({page}) => {
  const {admin} = await createTeamWithResults();
  await openApp(page, admin);

  await expect(page.getByText('Ben K. and Cam L.')).toBeVisible();
  await expect(page.getByRole('button', {name: /Ruiz|Kim|Lee/})).toContainText([
    'Below goal',
    'Incomplete',
    'Goal met',
  ]);
  await pressButton(page, /Closing is a shared gap/);
  await expect(page.getByText('Closing is below your 80% goal')).toBeVisible();
});

test('manager: reminds the people who are behind, once a day', async ({
  page,
}) => {
  const {admin, cam} = await createTeamWithResults();
  await openApp(page, admin);

  await pressButton(page, 'Remind');
  await expect(page.getByText('Reminder sent to 2 people.')).toBeVisible();
  await expect(page.getByText('Reminded today')).toBeVisible();
  const {items} = await cam.api.get('/me/notifications');
  expect(items.map(({kind}) => kind)).toContain('manager_reminder');
});

test('manager: shares a briefing of the three most-missed questions', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const {admin} = await createTeamWithResults();
  await openApp(page, admin);

  await pressButton(page, 'Share');
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toMatch(
      /1\. True or false\? Closing statement 1\n.*\n\n2\. .*\n.*\n\n3\. .*\n.*$/,
    );
});

test("manager: a person's page shows their history, map and mistakes", async ({
  page,
}) => {
  const {admin} = await createTeamWithResults();
  await openApp(page, admin);

  await pressButton(page, /Ben Kim/);
  await expect(page.getByText('1/5', {exact: true})).toBeVisible();
  await page.getByRole('tab', {name: 'Map', exact: true}).click();
  await expect(page.getByText('Knows 0 of 5')).toBeVisible();
  await page.getByRole('tab', {name: 'Mistakes'}).click();
  await expect(page.getByTestId('mistake')).toHaveCount(4);
});

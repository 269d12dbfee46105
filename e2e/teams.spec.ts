import {expect, test, type Page} from '@playwright/test';
import {
  addStaff,
  createAccount,
  createEmail,
  createTeam,
  fillField,
  joinTeam,
  loadApp,
  openApp,
  pressButton,
} from './support';

async function signUp(page: Page) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Ana Ruiz');
  await fillField(page, 'E-mail', createEmail());
  await fillField(page, 'Password', 'correct horse');
  await pressButton(page, 'Create account');
}

function getTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true});
}

test('acceptance 1: a new user creates Harbor Grill and is its admin, with empty Content', async ({
  page,
}) => {
  await loadApp(page);
  await signUp(page);
  await expect(
    page.getByText('Create a team or enter an invite code.'),
  ).toBeVisible();

  await pressButton(page, /Create a team/);
  await fillField(page, 'Team name', 'Harbor Grill');
  await page.getByRole('radio', {name: 'Fine dining'}).click();
  await pressButton(page, 'Create team');

  await expect(getTab(page, 'Content')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(getTab(page, 'Settings')).toBeVisible();
  await expect(page.getByText('No quizzes yet')).toBeVisible();
});

test('acceptance 2: a second user enters the invite code and joins as staff', async ({
  page,
}) => {
  const admin = await createTeam();
  await openApp(page, await createAccount());

  await pressButton(page, /Enter an invite code/);
  await fillField(page, 'Invite code', admin.team.inviteCode ?? '');
  await pressButton(page, 'Join team');

  await expect(getTab(page, 'My map')).toBeVisible();
  await expect(page.getByText('No active quizzes')).toBeVisible();
});

test('staff: an invite link fills in the code after sign-up and a restart', async ({
  page,
}) => {
  const admin = await createTeam();
  const {inviteCode = ''} = admin.team;
  await page.goto(`/join/${inviteCode}`);
  await expect(page.getByText("You're invited to a team.")).toBeVisible();
  await loadApp(page);

  await signUp(page);
  await expect(page.getByLabel('Invite code', {exact: true})).toHaveValue(
    inviteCode,
  );
  await pressButton(page, 'Join team');

  await expect(
    page.getByRole('button', {name: 'Harbor Grill, switch team'}),
  ).toBeVisible();
});

test('a user switches from a team they manage to one where they are staff', async ({
  page,
}) => {
  const admin = await createTeam('Harbor Grill');
  await joinTeam(await createTeam('Corner Café'), admin);
  await openApp(page, admin);

  await pressButton(page, 'Harbor Grill, switch team');
  await pressButton(page, /Corner Café/);

  await expect(getTab(page, 'My map')).toBeVisible();
  await expect(getTab(page, 'Settings')).toBeHidden();
});

test('a removed member returns to Team choice while the app is open', async ({
  page,
}) => {
  const admin = await createTeam();
  const staff = await addStaff(admin);
  await openApp(page, staff);
  await expect(getTab(page, 'My map')).toBeVisible();

  await admin.api.delete('/teams/{teamId}/members/{memberId}', {
    path: {...admin.path, memberId: staff.team.membershipId},
  });

  await expect(page.getByText("You're no longer in the team")).toBeVisible();
});

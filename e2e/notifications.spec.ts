import {expect, test} from '@playwright/test';
import {addStaff, createTeam, openApp, pressButton} from './support';
import {grantPro} from './support/billing';
import {createActiveQuiz} from './support/content';
import {setNotificationPermission} from './support/notifications';

test("manager: a tap on a push opens the other team's Gaps", async ({page}) => {
  const admin = await createTeam();
  const otherTeamAdmin = await createTeam('Taco Sol', admin);
  await grantPro(otherTeamAdmin);
  await setNotificationPermission(page, 'granted');
  await openApp(page, admin);
  await page
    .getByRole('button', {name: 'Notifications', exact: true})
    .waitFor();
  const cook = await addStaff(otherTeamAdmin);
  // The new badge proves that the socket is open.
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).waitFor();

  // A gap report is the one push that quiet hours never delay.
  await cook.api.post('/teams/{teamId}/assistant/messages', {
    path: cook.path,
    body: {question: 'Where do I park?'},
  });
  await page
    .locator('.preview-notification', {hasText: 'Where do I park?'})
    .click();

  await expect(page.getByRole('tab', {name: /Gaps/})).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(
    page.getByRole('button', {name: 'Taco Sol, switch team'}),
  ).toBeVisible();
  await expect(page.getByText('Where do I park?')).toBeVisible();
});

test('staff: with permission denied, a due quiz shows as a banner and in the list', async ({
  page,
}) => {
  const admin = await createTeam();
  await setNotificationPermission(page, 'denied');
  await openApp(page, await addStaff(admin));

  await createActiveQuiz(admin);

  await expect(page.getByText('New quizzes at Harbor Grill')).toBeVisible();
  await pressButton(page, 'Notifications, 1 unread');
  await page.getByRole('button', {name: /New quizzes at Harbor Grill/}).click();
  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});

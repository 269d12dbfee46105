import {expect, test, type Page} from '@playwright/test';
import {encode} from 'uqr';
import {
  addStaff,
  createTeam,
  fillField,
  joinTeam,
  navigate,
  openApp,
  pressButton,
  type Account,
} from './support';

async function listTeams({api}: Account) {
  return (await api.get('/teams')).items;
}

/** Samples the centre of each module of the QR code on screen. */
function readQrModules(page: Page) {
  return page
    .getByRole('img', {name: /^QR code/})
    .locator('path')
    .evaluate((path: SVGPathElement) => {
      const length = path.ownerSVGElement?.viewBox.baseVal.width ?? 0;
      const centres = Array.from({length}, (_, index) => index + 0.5);
      return centres.map(y => centres.map(x => path.isPointInFill({x, y})));
    });
}

test('manager: shares an invite link and is told when someone joins', async ({
  page,
  context,
  request,
}) => {
  const admin = await createTeam();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, admin, {tab: 'Settings'});
  await pressButton(page, /^Invite staff/);
  await pressButton(page, 'Share invite');
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(sharedText).toContain(admin.team.inviteUrl);
  const linkPage = await request.get(admin.team.inviteUrl ?? '');
  expect(await linkPage.text()).toContain(
    `truebite://join/${admin.team.inviteCode}`,
  );

  await addStaff(admin, 'Ben Kim');

  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', {name: /^Members.*2 people/}),
  ).toBeVisible();
  await navigate(page, {name: 'Notifications'});
  await expect(
    page.getByText('Ben Kim joined').filter({visible: true}).first(),
  ).toBeVisible();
});

test('manager: a new invite code replaces the QR code and the old invite', async ({
  page,
}) => {
  const admin = await createTeam();
  await openApp(page, admin, {name: 'Invite'});

  await pressButton(page, 'Get a new code');
  await pressButton(page, 'Replace code');

  await expect(page.getByText('Your new code is ready.')).toBeVisible();
  const [{inviteUrl = ''}] = await listTeams(admin);
  const expected = encode(inviteUrl, {ecc: 'M', border: 4}).data;
  expect(await readQrModules(page)).toEqual(expected);
  await expect(addStaff(admin)).rejects.toMatchObject({
    fields: [{code: 'invite_code_unknown'}],
  });
});

test('manager: hands the admin role over and becomes staff', async ({page}) => {
  const admin = await createTeam();
  const ben = await addStaff(admin, 'Ben Kim');
  await openApp(page, admin, {name: 'Members'});
  await pressButton(page, 'Actions for Ben Kim');
  await pressButton(page, /^Make admin/);
  await page
    .getByRole('dialog', {name: 'Make Ben Kim an admin?'})
    .getByRole('button', {name: 'Make admin'})
    .click();
  await expect(page.getByText('Ben Kim is now an admin.')).toBeVisible();

  await pressButton(page, 'Actions for Maya Ortiz');
  await pressButton(page, /^Make staff/);
  await page
    .getByRole('dialog', {name: 'Make Maya Ortiz staff?'})
    .getByRole('button', {name: 'Make staff'})
    .click();

  await expect(page.getByRole('tab', {name: 'My map'})).toBeVisible();
  expect(await listTeams(ben)).toMatchObject([{role: 'admin'}]);
});

test('manager: removes a member, who cannot rejoin with the same code', async ({
  page,
}) => {
  const admin = await createTeam();
  const ben = await addStaff(admin, 'Ben Kim');
  await openApp(page, admin, {name: 'Members'});

  await pressButton(page, 'Actions for Ben Kim');
  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');

  await expect(page.getByText("It's just you so far")).toBeVisible();
  await expect(joinTeam(admin, ben)).rejects.toMatchObject({
    fields: [{code: 'invite_code_blocked'}],
  });
});

test('manager: deletes the team only after typing its name', async ({page}) => {
  const admin = await createTeam();
  const ben = await addStaff(admin);
  await openApp(page, admin, {tab: 'Settings'});
  await pressButton(page, 'Delete team');
  await fillField(page, 'Team name', 'Harbor');
  await pressButton(page, 'Delete for everyone');
  await expect(page.getByText("That isn't the team's name.")).toBeVisible();

  await fillField(page, 'Team name', 'harbor grill');
  await pressButton(page, 'Delete for everyone');

  await expect(page.getByText('Harbor Grill was deleted.')).toBeVisible();
  await expect(page.getByText('Welcome to Truebite')).toBeVisible();
  expect(await listTeams(ben)).toEqual([]);
});

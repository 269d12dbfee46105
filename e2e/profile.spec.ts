import {expect, test, type Page} from '@playwright/test';
import {
  addStaff,
  createSession,
  createTeam,
  fillField,
  openApp,
  pressButton,
  readMailedCode,
} from './support';

async function openStaffProfile(page: Page) {
  const admin = await createTeam();
  const staff = await addStaff(admin);
  await openApp(page, staff, {tab: 'Profile'});
  return {admin, staff};
}

test('staff: changes their name, which the manager then sees', async ({
  page,
}) => {
  const {admin} = await openStaffProfile(page);

  await pressButton(page, 'Change name');
  await fillField(page, 'Your name', 'Ana Soto');
  await pressButton(page, 'Save');

  await expect(page.getByText('Name saved.')).toBeVisible();
  const {items} = await admin.api.get('/teams/{teamId}/members', {
    path: admin.path,
  });
  expect(items.map(member => member.displayName)).toContain('Ana Soto');
});

test('staff: confirms their address with the code from the sign-up mail', async ({
  page,
}) => {
  const {staff} = await openStaffProfile(page);
  const code = await readMailedCode(staff.user.email, /confirm/i);

  await pressButton(page, /^Confirm your e-mail/);
  await fillField(page, '6-digit code', code);
  await pressButton(page, 'Confirm');

  await expect(page.getByText('E-mail confirmed.')).toBeVisible();
  expect((await staff.api.get('/me')).emailConfirmed).toBe(true);
});

test('staff: changes their password', async ({page}) => {
  const {staff} = await openStaffProfile(page);

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', staff.password);
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save password');

  await expect(page.getByText('Password saved.')).toBeVisible();
  const session = await createSession(staff.user.email, 'a brand new password');
  expect(session.user.id).toBe(staff.user.id);
});

test('staff: switches to Spanish, and their mail follows', async ({page}) => {
  const {staff} = await openStaffProfile(page);

  await pressButton(page, /^Language/);
  await page.getByRole('radio', {name: 'Español'}).click();
  await expect
    .poll(async () => (await staff.api.get('/me')).language)
    .toBe('es');
  await pressButton(page, /^Confirma tu correo/);
  await pressButton(page, 'Enviar un código nuevo');

  expect(
    await readMailedCode(staff.user.email, /confirma tu correo/),
  ).toHaveLength(6);
});

test('staff: leaves the team', async ({page}) => {
  const {staff} = await openStaffProfile(page);

  await pressButton(page, /^Leave team/);
  await pressButton(page, 'Leave');

  await expect(page.getByText('You left Harbor Grill.')).toBeVisible();
  await expect(page.getByText('Welcome to Truebite')).toBeVisible();
  expect((await staff.api.get('/teams')).items).toEqual([]);
});

test('staff: deletes their account from the server and the phone', async ({
  page,
}) => {
  const {user, password} = (await openStaffProfile(page)).staff;

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.getByText('New here?')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    user.id,
  );
  await expect(createSession(user.email, password)).rejects.toMatchObject({
    fields: [{code: 'invalid_credentials'}],
  });
});

import {expect, test} from '@playwright/test';
import {
  createAccount,
  createSession,
  fillField,
  loadApp,
  openApp,
  pressButton,
  readMailedCode,
} from './support';

const NEW_PASSWORD = 'a brand new password';

test('a user signs in with a password and stays signed in after a restart', async ({
  page,
}) => {
  const {user, password} = await createAccount();
  await loadApp(page);
  await fillField(page, 'E-mail', ` ${user.email.toUpperCase()}`);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Welcome to Truebite')).toBeVisible();

  await loadApp(page);

  await expect(page.getByText('Welcome to Truebite')).toBeVisible();
});

test('a user who signs out is still signed out after a restart', async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Sign out');
  await expect(page.getByText('New here?')).toBeVisible();

  await loadApp(page);

  await expect(page.getByText('New here?')).toBeVisible();
});

test('a magic link signs in and offers to replace the revoked password', async ({
  page,
}) => {
  const {email} = (await createAccount()).user;
  await loadApp(page);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a sign-in link');
  await pressButton(page, 'Send link');
  const code = await readMailedCode(email, /sign-in code/);

  await page.goto(`/sign-in?${new URLSearchParams({email, code})}`);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(page.getByText('Password saved.')).toBeVisible();
  expect((await createSession(email, NEW_PASSWORD)).user.email).toBe(email);
});

test('a mailed code resets a forgotten password', async ({page}) => {
  const {email} = (await createAccount()).user;
  await loadApp(page);
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');

  await fillField(
    page,
    '6-digit code',
    await readMailedCode(email, /password code/),
  );
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(page.getByText('Welcome to Truebite')).toBeVisible();
  expect((await createSession(email, NEW_PASSWORD)).user.email).toBe(email);
});

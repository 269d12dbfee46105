import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../../test/interactions';
import {createFieldError, MAILED_CODE} from '../../../../test/memory-server';
import {renderApp} from '../../../../test/renderApp';
import type {User} from '../../../entities/session';

function renderProfile(overrides: Partial<User> = {}) {
  return renderApp({
    route: {name: 'Profile'},
    arrange: ({user}) => Object.assign(user, overrides),
  });
}

test('a saved name is shown', async () => {
  await renderProfile();

  await pressButton('Change name');
  await fillField('Your name', 'Ana Soto');
  await pressButton('Save');

  expect(await screen.findByText('Ana Soto')).toBeVisible();
});

test('the mailed code confirms the address', async () => {
  const {user} = await renderProfile({emailConfirmed: false});

  await pressButton(/^Confirm your e-mail/);
  await fillField('6-digit code', MAILED_CODE);
  await pressButton('Confirm');

  await screen.findByText('E-mail confirmed.');
  expect(user.emailConfirmed).toBe(true);
});

test('a new confirmation code can be requested', async () => {
  const {server} = await renderProfile({emailConfirmed: false});

  await pressButton(/^Confirm your e-mail/);
  await pressButton('Send a new code');

  await screen.findByText('Sent. Use the newest e-mail.');
  expect(server.getRequests('POST /me/email-confirmation')).toHaveLength(1);
});

test('a first password needs no current password', async () => {
  const {store, user} = await renderProfile({hasPassword: false});

  await pressButton(/^Set a password/);
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');

  await screen.findByText('Password saved.');
  expect(store.getAccount(user.id).password).toBe('a brand new password');
});

test('a wrong current password is reported beside its field', async () => {
  const {server} = await renderProfile();
  server.fail(
    'PUT /me/password',
    createFieldError('currentPassword', 'wrong_password'),
  );

  await pressButton('Change password');
  await fillField('Current password', 'a wrong password');
  await fillField('New password', 'a brand new password');
  await pressButton('Save password');

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});

test.each([
  ['Change name', 'Your name'],
  ['Change password', 'New password'],
])('dismissing "%s" can keep the typed text', async (row, label) => {
  await renderProfile();
  await pressButton(row);
  await fillField(label, 'unsaved text');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('unsaved text');
});

test('discarding a typed name closes the sheet', async () => {
  await renderProfile();
  await pressButton('Change name');
  await fillField('Your name', 'Ana Soto');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

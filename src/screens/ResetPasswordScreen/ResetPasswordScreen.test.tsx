import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {MAILED_CODE} from '../../../test/memory-server';
import {renderApp} from '../../../test/renderApp';

const NEW_PASSWORD = 'a brand new password';

async function resetPassword(code: string) {
  const app = await renderApp({
    start: 'signedOut',
    route: {name: 'ResetPassword', params: {email: 'ana@example.com'}},
  });
  await pressButton('Send code');
  await fillField('6-digit code', code);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
  return app;
}

test('the mailed code sets the password and signs in', async () => {
  const {store, user} = await resetPassword(MAILED_CODE);

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
  expect(store.getAccount(user.id).password).toBe(NEW_PASSWORD);
});

test('a wrong code shows an error and keeps the new password', async () => {
  await resetPassword('000000');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    NEW_PASSWORD,
  );
});

import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server';
import {renderApp} from '../../../test/renderApp';

async function fillSignUpForm(password = 'correct horse') {
  const app = await renderApp({start: 'signedOut', route: {name: 'SignUp'}});
  await fillField('Your name', 'Ben Kim');
  await fillField('E-mail', 'ben@example.com');
  await fillField('Password', password);
  return app;
}

test('a new account opens an empty Team choice', async () => {
  await fillSignUpForm();

  await pressButton('Create account');

  expect(
    await screen.findByText('Create a team or enter an invite code.'),
  ).toBeOnTheScreen();
});

test('a short password names the minimum length', async () => {
  await fillSignUpForm('1234567');

  await pressButton('Create account');

  expect(
    await screen.findByText('Use at least 8 characters.'),
  ).toBeOnTheScreen();
});

test('a taken address shows an error and keeps the input', async () => {
  const {server} = await fillSignUpForm();
  server.fail('POST /auth/signup', createFieldError('email', 'email_taken'));

  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ben Kim');
});

test('the form can be sent again after a server failure', async () => {
  const {server} = await fillSignUpForm();
  const recover = server.fail('POST /auth/signup');
  await pressButton('Create account');
  await screen.findByText(/try again/);
  recover();

  await pressButton('Create account');

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
});

test('going back asks before discarding the input', async () => {
  await fillSignUpForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp, setOnline} from '../../../test/renderApp';

const staffOptions = {role: 'staff', route: {tab: 'Profile'}} as const;

async function selectOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await fireEvent.press(await screen.findByRole('radio', {name: optionName}));
}

// Role queries and `toBeChecked` do not match Android's switch.
function isSwitchOn(name: string): boolean {
  const {props} = screen.getByLabelText(name);
  return Platform.OS === 'android' ? props.on : props.value;
}

async function turnOff(name: string) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', false);
}

test('the profile opens without a team', async () => {
  await renderApp({
    start: 'teamChoice',
    route: {name: 'Profile'},
    arrange: ({store, user}) => store.getAccount(user.id).teams.pop(),
  });

  expect(await screen.findByText('ana@example.com')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Leave team/})).toBeNull();
});

test('the chosen language is saved to the account', async () => {
  const {user} = await renderApp(staffOptions);

  await selectOption(/^Language/, 'Español');

  await waitFor(() => expect(user.language).toBe('es'));
});

test('the system language is saved as the language it resolves to', async () => {
  const {user, services} = await renderApp(staffOptions);
  await selectOption(/^Language/, 'English');
  services.locale.getLanguageTags.mockReturnValue(['es-MX']);

  await selectOption(/^Language/, 'Same as phone');

  await waitFor(() => expect(user.language).toBe('es'));
});

test('the chosen theme is stored on the phone', async () => {
  const {services} = await renderApp(staffOptions);

  await selectOption(/^Theme/, 'Dark');

  expect(services.keyValueStorage.items.get('theme')).toContain('dark');
});

test('a toggle changed during a pending save keeps both changes', async () => {
  const {server, user} = await renderApp(staffOptions);
  const releaseRequests = server.hold('PATCH /me');

  await turnOff('Winners');
  await waitFor(() => expect(isSwitchOn('Winners')).toBe(false));
  await turnOff('Reminders');
  releaseRequests();

  await waitFor(() =>
    expect(user.notifications).toMatchObject({
      winner: false,
      reminder: false,
      quizDue: true,
    }),
  );
});

test('a toggle that fails to save switches back', async () => {
  await setOnline(await renderApp(staffOptions), false);

  await turnOff('Winners');

  await screen.findByText(/Can't reach Truebite/);
  await waitFor(() => expect(isSwitchOn('Winners')).toBe(true));
});

test('staff see no toggle for admin notifications', async () => {
  await renderApp(staffOptions);

  await screen.findByLabelText('New quizzes');

  expect(screen.queryByLabelText('Team activity')).toBeNull();
});

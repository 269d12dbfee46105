import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildStarterPack} from '../../../test/memory-server/handlers/transfer';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';

const ADD_ROUTE = 'POST /teams/{teamId}/starter-packs';

function renderPacks(arrange?: (app: TestApp) => unknown) {
  return renderApp({
    route: {name: 'StarterPacks'},
    arrange(app) {
      app.store.starterPacks.push(
        buildStarterPack('Bar'),
        buildStarterPack('Hygiene', {suggested: true}),
        buildStarterPack('Allergens', {suggested: true}),
      );
      arrange?.(app);
    },
  });
}

test('lists the suggested packs first and selects them', async () => {
  await renderPacks();

  const [first, second, third] = await screen.findAllByRole('checkbox');

  expect(first).toHaveTextContent(/Hygiene/);
  expect(first).toBeChecked();
  expect(second).toBeChecked();
  expect(third).not.toBeChecked();
});

test('names the edition and advises checking local rules', async () => {
  await renderPacks();

  expect(
    await screen.findByText(/FDA Food Code 2022.*local rules/),
  ).toBeOnTheScreen();
});

test('adds the selected packs in one request and opens Invite', async () => {
  const {server} = await renderPacks();

  await fireEvent.press(await screen.findByRole('checkbox', {name: /Bar/}));
  await fireEvent.press(screen.getByRole('checkbox', {name: /Hygiene/}));
  await pressButton('Add 2 packs');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Invite'));
  expect(server.getRequests(ADD_ROUTE).map(({body}) => body)).toEqual([
    {packIds: ['bar', 'allergens']},
  ]);
});

test('returns to Content when people have already joined', async () => {
  await renderPacks(({team}) => (team.memberCount = 5));

  await pressButton('Add 2 packs');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Content'));
});

test('selects nothing once the team has a pack', async () => {
  await renderPacks(({store}) => (store.starterPacks[1].added = true));

  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose a pack'})).toBeDisabled();
});

test('keeps the selection when adding fails', async () => {
  await renderPacks(({server}) => server.fail(ADD_ROUTE));

  await pressButton('Add 2 packs');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add 2 packs'})).toBeEnabled();
});

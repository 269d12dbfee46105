import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildStarterPack} from '../../../test/memory-server/handlers/transfer';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';

function renderPack(added = false) {
  return renderApp({
    route: {name: 'StarterPack', params: {packId: 'bar'}},
    arrange: ({store}) =>
      store.starterPacks.push(
        buildStarterPack('Hygiene', {suggested: true}),
        buildStarterPack('Bar', {added}),
      ),
  });
}

test('shows every question with its answer and explanation', async () => {
  await renderPack();

  expect(await screen.findAllByText(/Bar statement/)).toHaveLength(2);
  expect(screen.getAllByText(/Bar explanation/)).toHaveLength(2);
  expect(screen.getByText('Answer: False')).toBeOnTheScreen();
});

test('adds only this pack and opens Invite', async () => {
  const {store} = await renderPack();

  await pressButton('Add this pack');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Invite'));
  expect(store.starterPacks.map(pack => pack.added)).toEqual([false, true]);
});

test('does not offer a pack that the team has', async () => {
  await renderPack(true);

  expect(await screen.findByText(/already in your content/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add this pack'})).toBeNull();
});

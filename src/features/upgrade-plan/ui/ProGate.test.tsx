import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../test/interactions';
import {renderApp} from '../../../../test/renderApp';

const HEADLINE = 'Let your manuals do the teaching';
const LOCKED_TITLE = 'The assistant comes with Pro';
const route = {tab: 'Assistant'} as const;

it('leaves the feature locked after "Not now"', async () => {
  await renderApp({route});

  await pressButton('Not now');

  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('reopens the sheet from the locked state', async () => {
  await renderApp({route});
  await pressButton('Not now');
  await waitFor(() => expect(screen.queryByText(HEADLINE)).toBeNull());

  await pressButton('See what Pro includes');

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

it('unlocks the feature and closes the sheet after a purchase', async () => {
  await renderApp({route});

  await pressButton('Upgrade Harbor Grill');

  await screen.findByText('Harbor Grill is on Pro');
  await waitFor(() => expect(screen.queryByText(HEADLINE)).toBeNull());
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it('tells staff to ask their admin', async () => {
  await renderApp({role: 'staff', route});

  await screen.findByText('Ask your admin to upgrade Harbor Grill to Pro.');

  expect(screen.queryByRole('button', {name: /Upgrade/})).toBeNull();
});

it('locks the feature once the last known entitlement has expired', async () => {
  await renderApp({
    plan: 'pro',
    route,
    arrange: ({team}) => (team.proExpiresAt = '2020-01-01T00:00:00Z'),
  });

  expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
});

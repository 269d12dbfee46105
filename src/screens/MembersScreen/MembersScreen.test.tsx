import {fireEvent, screen, within} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {HttpError} from '../../../test/memory-server';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';
import {navigationRef} from '../../shared/navigation';

const REMOVE_ROUTE = 'DELETE /teams/{teamId}/members/{memberId}';

function renderMembers(staffNames = ['Ben Kim', 'José Peña']) {
  return renderApp({
    route: {name: 'Members'},
    arrange: ({store}) =>
      store.members.push(
        ...staffNames.map((displayName, index) => ({
          id: `staff-${index}`,
          displayName,
          role: 'staff' as const,
          joinedAt: '2027-01-05T15:00:00Z',
        })),
      ),
  });
}

async function openRemoveSheet() {
  await pressButton('Actions for Ben Kim');
  await pressButton('Remove from team');
}

async function promoteBen() {
  await pressButton('Actions for Ben Kim');
  await pressButton(/^Make admin/);
  const dialog = await screen.findByLabelText('Make Ben Kim an admin?');
  await fireEvent.press(
    within(dialog).getByRole('button', {name: 'Make admin'}),
  );
}

test('an admin without staff is led to the invite', async () => {
  await renderMembers([]);

  await pressButton('Share invite');

  expect(getCurrentRouteName()).toBe('Invite');
});

test('search ignores case and accents', async () => {
  await renderMembers();

  await fillField('Search by name', 'jose');

  expect(screen.getByText('José Peña')).toBeVisible();
  expect(screen.queryByText('Ben Kim')).toBeNull();
});

test('a row opens the person', async () => {
  await renderMembers();

  await pressButton(/Ben Kim.*Staff/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Person',
    params: {memberId: 'staff-0'},
  });
});

test('a confirmed role change is saved', async () => {
  const {store} = await renderMembers();

  await promoteBen();

  await screen.findByText('Ben Kim is now an admin.');
  expect(store.members[1].role).toBe('admin');
});

test('a refused role change is explained', async () => {
  const {server} = await renderMembers();
  server.fail(
    'PUT /teams/{teamId}/members/{memberId}/role',
    new HttpError(409, 'last_admin'),
  );

  await promoteBen();

  expect(await screen.findByText(/^A team needs an admin/)).toBeOnTheScreen();
});

test('the only admin cannot become staff', async () => {
  await renderMembers();

  await pressButton('Actions for Ana Ruiz');

  expect(
    await screen.findByRole('button', {name: /^Make staff.*only admin/}),
  ).toBeDisabled();
});

test('a removed member leaves the list', async () => {
  await renderMembers();

  await openRemoveSheet();
  await pressButton('Remove');

  await screen.findByText('Ben Kim was removed.');
  expect(
    screen.queryByRole('button', {name: 'Actions for Ben Kim'}),
  ).toBeNull();
});

test('a removal can regenerate the invite code', async () => {
  const {server} = await renderMembers();

  await openRemoveSheet();
  await fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Remove');

  await screen.findByText('Ben Kim was removed.');
  expect(server.getRequests(REMOVE_ROUTE)).toMatchObject([
    {query: {regenerateInviteCode: true}},
  ]);
});

test('the remove sheet offers the training record first', async () => {
  await renderMembers();

  await openRemoveSheet();
  await pressButton(/^Save their training record first/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TrainingRecord',
    params: {memberId: 'staff-0'},
  });
});

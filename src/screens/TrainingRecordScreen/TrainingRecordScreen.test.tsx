import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server/errors';
import {buildDownload} from '../../../test/memory-server/handlers/transfer';
import {renderApp, type TestApp} from '../../../test/renderApp';

const RECORD_ROUTE = 'GET /teams/{teamId}/training-record';

function renderRecord(memberId?: string) {
  return renderApp({
    route: {name: 'TrainingRecord', params: {memberId}},
    arrange: ({store}) =>
      store.members.push({
        id: 'ben',
        displayName: 'Ben Kim',
        role: 'staff',
        joinedAt: '2027-01-04T15:00:00Z',
      }),
  });
}

async function chooseOption(field: RegExp, name: RegExp) {
  await pressButton(field);
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

async function enterRange(firstDay: string, lastDay: string) {
  await chooseOption(/^When/, /Choose dates/);
  await fillField(/First day/, firstDay);
  await fillField(/Last day/, lastDay);
}

/** Saves the record and returns the query of its request. */
async function saveRecord({server, services}: TestApp) {
  await pressButton('Save or share');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  return server.getRequests(RECORD_ROUTE)[0].query;
}

test("shares the whole team's record for a typed range", async () => {
  const app = await renderRecord();
  await enterRange('2026/12/1', '2026-12-15');

  expect(await saveRecord(app)).toEqual({from: '2026-12-01', to: '2026-12-15'});
  expect(app.services.sharing.shareFile).toHaveBeenCalledWith({
    name: 'truebite-training-record-2026-12-15.csv',
    mimeType: 'text/csv',
    content: buildDownload('record'),
  });
});

test('limits the record to the chosen person', async () => {
  const app = await renderRecord();

  await chooseOption(/^Who/, /Ben Kim/);

  expect(await saveRecord(app)).toMatchObject({memberId: 'ben'});
});

test("starts with a person's whole history when opened for them", async () => {
  const app = await renderRecord('ben');

  expect(await saveRecord(app)).toMatchObject({
    memberId: 'ben',
    from: '2000-01-01',
  });
});

test.each([
  ['12/01/2026', /Write the date as year-month-day/],
  ['2026-12-16', /on or after the first day/],
])('refuses the range from %s to 2026-12-15', async (firstDay, expected) => {
  const {server} = await renderRecord();
  await enterRange(firstDay, '2026-12-15');

  await pressButton('Save or share');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.getRequests(RECORD_ROUTE)).toEqual([]);
});

test('ignores an invalid typed date once a preset is chosen', async () => {
  const app = await renderRecord();
  await enterRange('soon', '');

  await chooseOption(/^When/, /All time/);

  expect(await saveRecord(app)).toMatchObject({from: '2000-01-01'});
});

test('says what to do when the record is too long', async () => {
  const {server} = await renderRecord();
  server.fail(
    RECORD_ROUTE,
    createFieldError('from', 'training_record_too_long'),
  );

  await pressButton('Save or share');

  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});

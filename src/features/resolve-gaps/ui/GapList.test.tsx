import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../../../test/interactions';
import {buildDocument} from '../../../../test/memory-server/handlers/documents';
import {buildGap} from '../../../../test/memory-server/handlers/gaps';
import {renderApp, type TestApp} from '../../../../test/renderApp';
import type {Gap} from '../../../entities/gap';

const RESOLVE_ROUTE = 'POST /teams/{teamId}/gaps/{gapId}/resolve';
const QUESTION = 'Can I swap a shift by text?';

function renderGap(values?: Partial<Gap>, arrange?: (app: TestApp) => unknown) {
  return renderApp({
    plan: 'pro',
    route: {tab: 'Assistant', params: {segment: 'gaps'}},
    arrange: app => {
      app.store.gaps.push(buildGap(values));
      arrange?.(app);
    },
  });
}

async function chooseResolution(name: RegExp) {
  await pressButton(`Resolve: ${QUESTION}`);
  await pressButton(name);
}

test('a gap shows how often it was asked', async () => {
  await renderGap({askCount: 3});

  expect(await screen.findByText(/Asked 3 times/)).toBeVisible();
});

test('a gap caused by a model failure says so', async () => {
  await renderGap({reason: 'model_unavailable'});

  expect(await screen.findByText('Assistant was unavailable')).toBeVisible();
});

test('a gap marked as resolved leaves the open list', async () => {
  await renderGap();

  await chooseResolution(/Mark as resolved/);

  expect(await screen.findByText('No unanswered questions')).toBeVisible();
});

test('a failed resolution keeps the gap and says so', async () => {
  await renderGap({}, ({server}) => server.fail(RESOLVE_ROUTE));

  await chooseResolution(/Mark as resolved/);

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION)).toBeVisible();
});

test('linking sends the chosen document', async () => {
  const handbook = buildDocument({fileName: 'Handbook.pdf'});
  const {server} = await renderGap({}, ({store}) =>
    store.documents.push(handbook),
  );

  await chooseResolution(/Link a document/);
  await pressButton(/Handbook.pdf/);

  await screen.findByText('No unanswered questions');
  expect(server.getRequests(RESOLVE_ROUTE)[0].body).toEqual({
    documentId: handbook.id,
  });
});

test('a document that is not ready cannot be linked', async () => {
  await renderGap({}, ({store}) =>
    store.documents.push(buildDocument({status: 'failed'})),
  );

  await chooseResolution(/Link a document/);

  expect(
    await screen.findByText('None of your documents is ready yet.'),
  ).toBeOnTheScreen();
});

test('writing a question opens the editor with the text of the gap', async () => {
  await renderGap();

  await chooseResolution(/Write a question/);

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a resolved gap names its linked document', async () => {
  await renderGap({status: 'resolved', documentName: 'Handbook.pdf'});

  await fireEvent.press(
    await screen.findByRole('checkbox', {name: 'Resolved'}),
  );

  expect(await screen.findByText('Handbook.pdf')).toBeVisible();
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {ConnectionError} from '../../../test/memory-server';
import {buildAssistantMessage} from '../../../test/memory-server/handlers/assistant';
import {renderApp, type TestApp} from '../../../test/renderApp';

const ASK_ROUTE = 'POST /teams/{teamId}/assistant/messages';
const HISTORY_ROUTE = 'GET /teams/{teamId}/assistant/messages';
const FIELD_LABEL = 'Ask about your restaurant';
const QUESTION = 'When do we drain the fryers?';
const ANSWER = 'At close, once the oil has cooled.';
const SOURCE = {fileName: 'Menu.txt', excerpt: 'Caesar has anchovy.'};

function renderChat(
  arrange?: (app: TestApp) => unknown,
  role: 'staff' | 'admin' = 'staff',
) {
  return renderApp({role, plan: 'pro', route: {tab: 'Assistant'}, arrange});
}

async function sendQuestion(question = QUESTION) {
  await fillField(FIELD_LABEL, question);
  await pressButton('Send');
}

test('an answer shows its document, page and passage', async () => {
  await renderChat();

  await sendQuestion();

  expect(await screen.findByText(ANSWER)).toBeVisible();
  expect(screen.getByText('Closing checklist.pdf · page 2')).toBeVisible();
  expect(
    screen.getByText('“Let oil cool, then drain the fryers.”'),
  ).toBeVisible();
});

test('an answer is announced to a screen reader', async () => {
  const {services} = await renderChat();

  await sendQuestion();
  await screen.findByText(ANSWER);

  expect(services.screenReader.announce).toHaveBeenCalledWith(ANSWER);
});

test('a sent question moves to the chat while its answer is pending', async () => {
  const {server} = await renderChat();
  const release = server.hold(ASK_ROUTE);

  await sendQuestion();

  expect(await screen.findByText('Checking your documents…')).toBeVisible();
  expect(screen.getByText(QUESTION)).toBeVisible();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  await act(async () => release());
});

test('a failed send keeps the text and says why', async () => {
  await renderChat(({server}) => server.fail(ASK_ROUTE, new ConnectionError()));

  await sendQuestion();

  expect(await screen.findByText(/Can't reach Truebite/)).toBeVisible();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(QUESTION);
});

test('a question over 500 characters is not sent', async () => {
  const {server} = await renderChat();

  await sendQuestion('a'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeVisible();
  expect(server.getRequests(ASK_ROUTE)).toEqual([]);
});

test('a reply without a source names no document', async () => {
  const answer = "This isn't covered in your documents yet.";
  await renderChat(({store}) =>
    store.assistantMessages.push(
      buildAssistantMessage({answer, source: undefined}),
    ),
  );

  expect(await screen.findByText(answer)).toBeVisible();
  expect(screen.queryByText(/Closing checklist/)).toBeNull();
});

test('a source whose document was deleted says so', async () => {
  await renderChat(({store}) =>
    store.assistantMessages.push(buildAssistantMessage({source: SOURCE})),
  );

  expect(await screen.findByText(/has since been removed/)).toBeVisible();
});

test('a long passage expands on request', async () => {
  const source = {...SOURCE, excerpt: 'Anchovy. '.repeat(40)};
  await renderChat(({store}) =>
    store.assistantMessages.push(buildAssistantMessage({source})),
  );

  await pressButton('Show the whole passage');

  expect(screen.getByText(/Anchovy/)).not.toHaveProp('numberOfLines', 4);
});

test('scrolling to the oldest message loads the next page', async () => {
  await renderChat(({server}) =>
    server.override(HISTORY_ROUTE, ({query}) =>
      Number(query.cursor) === 7
        ? {items: [buildAssistantMessage({question: 'Older question'})]}
        : {items: [buildAssistantMessage()], nextCursor: 7},
    ),
  );

  await fireEvent(await screen.findByText(QUESTION), 'endReached');

  expect(await screen.findByText('Older question')).toBeVisible();
});

test('the remaining count shows once it runs low', async () => {
  const {store} = await renderChat(app => {
    app.store.assistantStatus.remainingCount = 6;
  });
  await screen.findByText('Ask anything about the job');
  expect(screen.queryByText(/left today/)).toBeNull();

  store.assistantStatus.remainingCount = 5;
  await sendQuestion();

  expect(await screen.findByText('5 questions left today')).toBeVisible();
});

test('an exhausted quota disables Send and says when it reopens', async () => {
  await renderChat(({store}) =>
    Object.assign(store.assistantStatus, {
      remainingCount: 0,
      nextQuestionAt: '2027-01-12T12:00:00Z',
    }),
  );

  await fillField(FIELD_LABEL, QUESTION);

  expect(await screen.findByText(/You can ask again on/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('without a model the assistant says that it is not set up', async () => {
  await renderChat(({store}) => (store.assistantStatus.isConfigured = false));

  expect(await screen.findByText("The assistant isn't set up")).toBeVisible();
  expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
});

test('an admin without documents is offered the upload', async () => {
  await renderChat(
    ({store}) => (store.assistantStatus.hasDocuments = false),
    'admin',
  );

  expect(
    await screen.findByRole('button', {name: 'Upload a document'}),
  ).toBeVisible();
});

test('unsent text survives a visit to Gaps', async () => {
  await renderChat(undefined, 'admin');
  await fillField(FIELD_LABEL, QUESTION);

  await fireEvent.press(screen.getByRole('tab', {name: 'Gaps'}));
  await screen.findByText('No unanswered questions');
  await fireEvent.press(screen.getByRole('tab', {name: 'Chat'}));

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(QUESTION);
});

test('staff get the chat even from a link to Gaps', async () => {
  await renderApp({
    role: 'staff',
    plan: 'pro',
    route: {tab: 'Assistant', params: {segment: 'gaps'}},
  });

  expect(await screen.findByLabelText(FIELD_LABEL)).toBeVisible();
  expect(screen.queryByRole('tab', {name: 'Gaps'})).toBeNull();
});

test.each(['chat', 'gaps'] as const)(
  'on the free plan %s opens the upgrade sheet',
  async segment => {
    await renderApp({route: {tab: 'Assistant', params: {segment}}});

    expect(
      await screen.findByRole('button', {name: 'Not now'}),
    ).toBeOnTheScreen();
  },
);

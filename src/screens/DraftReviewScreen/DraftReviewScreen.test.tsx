import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {buildQuestions} from '../../../test/memory-server/contentRecords';
import {HttpError} from '../../../test/memory-server/errors';
import {contentHandlers} from '../../../test/memory-server/handlers/content';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';

const QUIZ_ROUTE = 'POST /teams/{teamId}/quizzes';
const source = {
  documentId: 'manual',
  documentName: 'Closing checklist.pdf',
  page: 2,
  excerpt: 'Let the oil cool.',
};

function renderReview(draftCount: number) {
  const drafts = buildQuestions(draftCount).map(question => ({
    ...question,
    source,
    status: 'draft' as const,
    translatedStatement: 'Frase',
  }));
  return renderApp({
    plan: 'pro',
    route: {name: 'DraftReview', params: {documentId: 'manual'}},
    arrange: ({store}) => store.questions.push(...drafts),
  });
}

/** Waits until the button named `name` is enabled, then presses it. */
async function pressWhenEnabled(name: string) {
  await fireEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

async function approveDrafts(count: number) {
  for (let number = 1; number <= count; number++) {
    await screen.findByText(`Statement ${number}`);
    await pressWhenEnabled('Approve');
  }
}

test('shows a draft with its excerpt inside the passage', async () => {
  await renderReview(3);

  expect(await screen.findByText('Statement 1')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Closing checklist.pdf · page 2')).toBeOnTheScreen();
  expect(
    screen.getByText('Before. Let the oil cool. After.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Approve', 'approved'],
  ['Discard', 'discarded'],
])('saves %s and moves to the next draft', async (action, expected) => {
  const {store} = await renderReview(3);

  await pressButton(action);

  expect(await screen.findByText('Statement 2')).toBeOnTheScreen();
  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  expect(store.questions[0].status).toBe(expected);
});

test('undoes decisions in reverse order', async () => {
  const {store} = await renderReview(2);
  await approveDrafts(1);
  await screen.findByText('Statement 2');
  await pressWhenEnabled('Discard');

  await pressWhenEnabled('Undo discard');
  await pressWhenEnabled('Undo approval');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(store.questions.map(({status}) => status)).toEqual(['draft', 'draft']);
});

test('stays on the draft when the decision is not saved', async () => {
  const {server} = await renderReview(2);
  server.fail('PUT /teams/{teamId}/questions/{questionId}/status');

  await pressButton('Approve');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Statement 1')).toBeOnTheScreen();
});

test('changes the answer and keeps the translation', async () => {
  const {server} = await renderReview(1);

  await fireEvent.press(await screen.findByRole('radio', {name: 'True'}));

  await screen.findByRole('button', {name: 'Approve', disabled: false});
  expect(screen.getByRole('radio', {name: 'True'})).toBeChecked();
  expect(
    server.getRequests('PUT /teams/{teamId}/questions/{questionId}'),
  ).toMatchObject([{body: {answer: true, translatedStatement: 'Frase'}}]);
});

test('shows the text saved in the editor', async () => {
  await renderReview(1);

  await pressButton('Edit draft');
  await fillField('Statement', 'Oil cools first.');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Oil cools first.'}),
  ).toBeOnTheScreen();
});

test('counts a draft that was approved in the editor', async () => {
  await renderReview(1);

  await pressButton('Edit draft');
  await pressButton('Save and approve');

  expect(await screen.findByText('1 question approved')).toBeOnTheScreen();
});

test('makes an active quiz of the approved drafts, also before the last draft', async () => {
  const {server, store} = await renderReview(6);
  await approveDrafts(5);
  await screen.findByText('Statement 6');

  await pressWhenEnabled('Finish');
  await pressButton('Make a quiz');

  await waitFor(() => expect(getCurrentRouteName()).toBe('Content'));
  const questionIds = store.questions.slice(0, 5).map(({id}) => id);
  expect(server.getRequests(QUIZ_ROUTE).map(({body}) => body)).toEqual([
    {title: 'Closing checklist', status: 'active', questionIds},
  ]);
});

test('makes two quizzes of 11 drafts, resuming after a failure without a duplicate', async () => {
  const {server, store} = await renderReview(11);
  await approveDrafts(11);
  const restore = server.override(QUIZ_ROUTE, request =>
    store.quizzes.length === 0
      ? contentHandlers[QUIZ_ROUTE](request)
      : Promise.reject(new HttpError(500, 'internal_error')),
  );
  await pressButton('Make 2 quizzes');
  await screen.findByText(/went wrong/);
  restore();

  await pressWhenEnabled('Make 2 quizzes');

  await screen.findByText('2 quizzes are active');
  expect(store.quizzes.map(({title}) => title).sort()).toEqual([
    'Closing checklist 1',
    'Closing checklist 2',
  ]);
});

test('opens the quiz editor when too few drafts were approved', async () => {
  await renderReview(2);
  await approveDrafts(2);

  await pressButton('Start a quiz');

  expect(getCurrentRouteName()).toBe('QuizEditor');
});

test('points to the documents when there are no drafts', async () => {
  await renderReview(0);

  await pressButton('Open documents');

  expect(getCurrentRouteName()).toBe('Content');
});

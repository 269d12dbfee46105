import {screen, waitFor} from '@testing-library/react-native';
import {createPickedFile} from '../../../test/fakes';
import {pressButton} from '../../../test/interactions';
import {buildDocument} from '../../../test/memory-server/handlers/documents';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';
import type {Document} from '../../entities/document';

function renderDocument(values: Partial<Document> = {}, canGenerate = true) {
  return renderApp({
    plan: 'pro',
    route: {name: 'Document', params: {documentId: 'manual'}},
    arrange: ({store}) =>
      Object.assign(store, {
        documents: [buildDocument({id: 'manual', ...values})],
        canGenerate,
      }),
  });
}

test('starts generation and shows that it is running', async () => {
  await renderDocument();

  await pressButton('Generate questions');

  expect(
    await screen.findByRole('heading', {name: 'Writing questions'}),
  ).toBeOnTheScreen();
});

test('shows a failed request and keeps the button', async () => {
  const {server} = await renderDocument();
  server.fail('POST /teams/{teamId}/documents/{documentId}/generate');

  await pressButton('Generate questions');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Generate questions'}),
  ).toBeOnTheScreen();
});

test('offers no generation when the server has no model', async () => {
  await renderDocument({}, false);

  expect(await screen.findByText(/set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Generate questions'})).toBeNull();
});

test('says when a generation found nothing new', async () => {
  await renderDocument({lastDraftCount: 0, usedChunkCount: 4});

  expect(await screen.findByText(/No new questions/)).toBeOnTheScreen();
});

test('opens the review of its drafts', async () => {
  await renderDocument({draftCount: 12});

  await pressButton('Review drafts');

  expect(getCurrentRouteName()).toBe('DraftReview');
});

test.each([
  ['no_readable_text', /looks like a scan/],
  ['password_protected', /save a copy without one/],
] as const)('says what to do about %s', async (failureReason, expected) => {
  await renderDocument({status: 'failed', failureReason});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: 'Keep without questions'}),
  ).toBeNull();
});

test.each([
  ['Retry', 'Processing'],
  ['Keep without questions', 'Ready'],
])('leaves a failed generation through %s', async (action, expected) => {
  await renderDocument({status: 'failed', failureReason: 'generation_failed'});

  await pressButton(action);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('replaces the file after a confirmation', async () => {
  const {services} = await renderDocument();
  services.documentPicker.pickFile.mockResolvedValue(
    createPickedFile('Closing 2027.docx'),
  );

  await pressButton('Replace file');
  await pressButton('Choose a file');

  expect(await screen.findByText('Reading your document')).toBeOnTheScreen();
  expect(screen.getByText('Closing 2027.docx')).toBeOnTheScreen();
});

test('points to the questions drawn from an earlier file', async () => {
  await renderDocument({approvedCount: 3, flaggedCount: 3});

  expect(
    await screen.findByText(/3 questions came from the earlier file/),
  ).toBeOnTheScreen();
});

test('asks before deleting the document', async () => {
  const {store} = await renderDocument();

  await pressButton('Delete document');

  await screen.findByRole('button', {name: 'Delete'});
  expect(store.documents).toHaveLength(1);
});

test('a confirmed deletion closes the screen', async () => {
  const {store} = await renderDocument();

  await pressButton('Delete document');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRouteName()).not.toBe('Document'));
  expect(store.documents).toEqual([]);
});

test('says when the document no longer exists', async () => {
  await renderDocument({id: 'another'});

  expect(
    await screen.findByText('This document was deleted'),
  ).toBeOnTheScreen();
});

import {act, screen} from '@testing-library/react-native';
import {createPickedFile} from '../../../../test/fakes';
import {pressButton} from '../../../../test/interactions';
import {
  ConnectionError,
  createFieldError,
} from '../../../../test/memory-server/errors';
import {buildDocument} from '../../../../test/memory-server/handlers/documents';
import {
  getCurrentRouteName,
  navigate,
  renderApp,
  type TestApp,
} from '../../../../test/renderApp';
import type {Document} from '../../../entities/document';

const UPLOAD_ROUTE = 'POST /teams/{teamId}/documents';

function renderDocumentList(...documents: Document[]) {
  return renderApp({
    plan: 'pro',
    route: {tab: 'Content', params: {segment: 'documents'}},
    arrange: ({store}) => store.documents.push(...documents),
  });
}

async function pickFile({services}: TestApp, name: string, sizeBytes?: number) {
  services.documentPicker.pickFile.mockResolvedValue(
    createPickedFile(name, sizeBytes),
  );
  await pressButton('Upload a document');
}

test('warns before an upload that staff can ask about the whole file', async () => {
  await renderDocumentList();

  expect(
    await screen.findByText(
      /Staff can ask the assistant about everything in the file/,
    ),
  ).toBeOnTheScreen();
});

test('lists an uploaded file as processing, then as ready on a live event', async () => {
  const app = await renderDocumentList();

  await pickFile(app, 'Bar manual.pdf');
  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  app.store.documents[0].status = 'ready';
  await act(async () =>
    app.services.sockets[0].receive({
      teamId: app.team.id,
      resources: ['documents'],
    }),
  );

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText('Bar manual.pdf')).toBeOnTheScreen();
});

test.each([
  ['Menu.pdf', 10_485_761, /over 10 MB/],
  ['Menu.jpg', 1, /Choose a PDF, DOCX or TXT file/],
  ['Menu.doc', 1, /save it as DOCX or PDF/],
])(
  'refuses %s of %d bytes without uploading it',
  async (name, sizeBytes, expected) => {
    const app = await renderDocumentList();

    await pickFile(app, name, sizeBytes);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(app.server.getRequests(UPLOAD_ROUTE)).toEqual([]);
  },
);

test('explains a file that the server refuses, without offering a retry', async () => {
  const app = await renderDocumentList();
  app.server.fail(UPLOAD_ROUTE, createFieldError('file', 'legacy_word_format'));

  await pickFile(app, 'Renamed.docx');

  expect(await screen.findByText(/old \.doc file/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('retries a dropped upload without picking the file again', async () => {
  const app = await renderDocumentList();
  const restore = app.server.fail(UPLOAD_ROUTE, new ConnectionError());
  await pickFile(app, 'Bar manual.pdf');
  await screen.findByText(/Can't reach Truebite/);
  restore();

  await pressButton('Retry');

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  expect(app.services.documentPicker.pickFile).toHaveBeenCalledTimes(1);
});

test('cancels an upload without reporting an error or a success', async () => {
  const app = await renderDocumentList();
  const release = app.server.hold(UPLOAD_ROUTE);
  await pickFile(app, 'Bar manual.pdf');
  await screen.findByRole('progressbar', {name: 'Upload progress'});

  await pressButton('Cancel upload');
  release();

  expect(
    await screen.findByRole('button', {name: 'Upload a document'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Uploaded|went wrong/)).toBeNull();
});

test('reports an upload that fails after the list was left', async () => {
  const app = await renderDocumentList();
  app.server.fail(UPLOAD_ROUTE, new ConnectionError());
  const release = app.server.hold(UPLOAD_ROUTE);
  await pickFile(app, 'Bar manual.pdf');
  await navigate({tab: 'Content', params: {segment: 'quizzes'}});

  release();

  expect(await screen.findByText(/Can't reach Truebite/)).toBeOnTheScreen();
});

test('names the reason of a failed document and opens it', async () => {
  await renderDocumentList(
    buildDocument({status: 'failed', failureReason: 'no_readable_text'}),
  );

  await pressButton(/No readable text/);

  expect(getCurrentRouteName()).toBe('Document');
});

test('counts the drafts of all documents and opens their review', async () => {
  await renderDocumentList(
    buildDocument({draftCount: 2}),
    buildDocument({draftCount: 3}),
  );
  await screen.findByText('5 drafts are waiting for you.');

  await pressButton('Review');

  expect(getCurrentRouteName()).toBe('DraftReview');
});

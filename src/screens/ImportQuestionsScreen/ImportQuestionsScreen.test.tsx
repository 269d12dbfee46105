import {screen, waitFor} from '@testing-library/react-native';
import {createPickedFile} from '../../../test/fakes';
import {pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server/errors';
import {buildDownload} from '../../../test/memory-server/handlers/transfer';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

type ImportRow = Schemas['ImportRow'];

const PREVIEW_ROUTE = 'POST /teams/{teamId}/question-import/preview';
const IMPORT_ROUTE = 'POST /teams/{teamId}/question-import';

/** Renders the screen for a file with one row per entry of `problems`, from row 2. */
function renderImport(problems: ImportRow['problem'][] = [undefined]) {
  const rows = problems.map((problem, index) => ({
    number: index + 2,
    statement: `Statement ${index}`,
    answer: true,
    topicName: 'Menu',
    problem,
  }));
  return renderApp({
    route: {name: 'ImportQuestions'},
    arrange: ({store}) => (store.importRows = rows),
  });
}

async function pickFile({services}: TestApp, sizeBytes?: number) {
  services.documentPicker.pickFile.mockResolvedValue(
    createPickedFile('Menu.xlsx', sizeBytes),
  );
  await pressButton('Choose a file');
}

test('shares the template', async () => {
  const {services} = await renderImport();

  await pressButton('Get the template');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'truebite-template.csv',
      mimeType: 'text/csv',
      content: buildDownload('template'),
    }),
  );
});

test('refuses a file over 5 MiB without uploading it', async () => {
  const app = await renderImport();

  await pickFile(app, 5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/Keep it under 5 MB/)).toBeOnTheScreen();
  expect(app.server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('says how to fix a file that the server refuses', async () => {
  const app = await renderImport();
  app.server.fail(
    PREVIEW_ROUTE,
    createFieldError('file', 'spreadsheet_no_header'),
  );

  await pickFile(app);

  expect(
    await screen.findByText(/names the Statement and Answer/),
  ).toBeOnTheScreen();
});

test('lists the rows to fix first, with their number and problem', async () => {
  await pickFile(
    await renderImport(['duplicate', undefined, 'answer_invalid']),
  );

  const labels = await screen.findAllByText(/^Row \d/);

  expect(labels.map(label => label.props.children)).toEqual([
    'Row 4',
    'Row 3',
    'Row 2',
  ]);
  expect(screen.getByText(/Write TRUE or FALSE/)).toBeOnTheScreen();
});

test('renders only the first rows of a 2,000-row file', async () => {
  await pickFile(await renderImport(Array(2000).fill(undefined)));

  expect((await screen.findAllByText(/^Row \d/)).length).toBeLessThan(50);
});

test('offers no import when every row is skipped', async () => {
  await pickFile(await renderImport(['duplicate']));

  expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
});

test('imports the valid rows and leads on to a new quiz', async () => {
  await pickFile(await renderImport([undefined, 'duplicate', undefined]));

  await pressButton('Import 2 questions');
  expect(await screen.findByText('2 questions imported')).toBeOnTheScreen();
  await pressButton('Make a quiz');

  expect(getCurrentRouteName()).toBe('QuizEditor');
});

test('keeps the preview when the import fails', async () => {
  const app = await renderImport();
  app.server.fail(IMPORT_ROUTE);
  await pickFile(app);

  await pressButton('Import 1 question');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('Row 2')).toBeOnTheScreen();
});

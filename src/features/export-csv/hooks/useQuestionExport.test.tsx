import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../../test/interactions';
import {buildDownload} from '../../../../test/memory-server/handlers/transfer';
import {renderApp} from '../../../../test/renderApp';

async function exportQuestions() {
  await pressButton('Add content');
  await pressButton(/Export questions/);
}

test('shares the questions from Content', async () => {
  const {services} = await renderApp({route: {tab: 'Content'}});

  await exportQuestions();

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'truebite-questions.csv',
      mimeType: 'text/csv',
      content: buildDownload('questions'),
    }),
  );
});

test('reports a failed download and shares nothing', async () => {
  const {server, services} = await renderApp({route: {tab: 'Content'}});
  server.fail('GET /teams/{teamId}/question-export');

  await exportQuestions();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

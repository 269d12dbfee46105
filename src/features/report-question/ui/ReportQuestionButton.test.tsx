import {fireEvent, screen} from '@testing-library/react-native';
import {buildLocalAttempt} from '../../../../test/attemptBuilders';
import {fillField, pressButton} from '../../../../test/interactions';
import {renderStaffHome, storeAttempts} from '../../../../test/quizFlow';
import {navigate, setOnline} from '../../../../test/renderApp';

/** Opens the report sheet for the one missed question on Results. */
async function openReportSheet() {
  const clientId = 'finished';
  const app = await renderStaffHome(arranged =>
    storeAttempts(arranged, [
      buildLocalAttempt(arranged.quiz, [true, false], {clientId}),
    ]),
  );
  await navigate({name: 'Results', params: {clientId}});
  await pressButton('Report a problem');
  return app;
}

async function fillReport() {
  await fireEvent.press(
    await screen.findByRole('radio', {name: "It's out of date"}),
  );
  await fillField('Details (optional)', 'We changed this.');
}

it('sends the reason and comment for the missed question', async () => {
  const {store, quiz} = await openReportSheet();
  await fillReport();
  await pressButton('Send report');
  await screen.findByText('Reported');
  expect(store.questionReports).toMatchObject([
    {
      question: {id: quiz.cards[0].questionId},
      reason: 'outdated',
      comment: 'We changed this.',
    },
  ]);
});

it('needs a reason', async () => {
  const {store} = await openReportSheet();
  await pressButton('Send report');
  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  expect(store.questionReports).toEqual([]);
});

it('keeps the comment when sending fails offline', async () => {
  const app = await openReportSheet();
  await fillReport();
  await setOnline(app, false);
  await pressButton('Send report');
  expect(await screen.findByText(/Can't reach Truebite/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(
    'We changed this.',
  );
});

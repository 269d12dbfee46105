import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildQuestionReport} from '../../../test/memory-server/contentRecords';
import {renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

async function renderReport(values?: Partial<Schemas['QuestionReport']>) {
  const report = buildQuestionReport(values);
  await renderApp({
    route: {name: 'QuestionReports'},
    arrange: ({store}) => {
      store.questions.push(report.question);
      store.questionReports.push(report);
    },
  });
  return report;
}

it('shows the reason, comment and author', async () => {
  await renderReport({comment: 'We filter in the morning.'});
  expect(await screen.findByText("It's out of date")).toBeOnTheScreen();
  expect(screen.getByText('We filter in the morning.')).toBeOnTheScreen();
  expect(screen.getByText(/Ana Ruiz/)).toBeOnTheScreen();
});

it('names a removed author "Former member"', async () => {
  await renderReport({reporterName: undefined});
  expect(await screen.findByText(/Former member/)).toBeOnTheScreen();
});

it('opens the question to fix it', async () => {
  const {question} = await renderReport();
  await pressButton('Fix');
  expect(await screen.findByLabelText('Statement')).toHaveDisplayValue(
    question.statement,
  );
});

it('retires the question after confirmation', async () => {
  const {question} = await renderReport();
  await pressButton('Retire');
  await screen.findByText('Retire this question?');
  await pressButton('Retire');
  await screen.findByText('Question retired');
  expect(question.status).toBe('retired');
});

it('removes a dismissed report from the list', async () => {
  await renderReport();
  await pressButton('Dismiss');
  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {
  buildQuestion,
  buildQuestionReport,
  buildQuestions,
  buildQuiz,
  buildTopic,
} from '../../../test/memory-server/contentRecords';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';

function renderContent(
  segment: 'quizzes' | 'questions',
  arrange?: (app: TestApp) => unknown,
) {
  return renderApp({route: {tab: 'Content', params: {segment}}, arrange});
}

function waitForRemoval(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('Quizzes', () => {
  it.each([
    [/Add a starter pack/, 'StarterPacks'],
    [/Write a question/, 'QuestionEditor'],
    [/Import a spreadsheet/, 'ImportQuestions'],
  ])('opens %s from the empty state', async (name, expectedRoute) => {
    await renderContent('quizzes');
    await pressButton(name);
    await waitFor(() => expect(getCurrentRouteName()).toBe(expectedRoute));
  });

  it('offers Pro when a free team picks a manual', async () => {
    await renderContent('quizzes');
    await pressButton(/Turn a manual into quizzes/);
    expect(
      await screen.findByRole('button', {name: 'Not now'}),
    ).toBeOnTheScreen();
  });

  it('offers to make a quiz once questions exist', async () => {
    await renderContent('quizzes', ({store}) =>
      store.questions.push(buildQuestion()),
    );
    await pressButton(/Make a quiz/);
    await waitFor(() => expect(getCurrentRouteName()).toBe('QuizEditor'));
  });

  it('marks a due quiz', async () => {
    await renderContent('quizzes', ({store}) =>
      store.quizzes.push(buildQuiz({status: 'active', isDue: true})),
    );
    expect(await screen.findByText('Due now')).toBeOnTheScreen();
  });

  it('says how many questions a draft lacks', async () => {
    await renderContent('quizzes', ({store}) =>
      store.quizzes.push(buildQuiz({questionIds: ['a', 'b']})),
    );
    expect(
      await screen.findByText('2 questions · needs 3 more'),
    ).toBeOnTheScreen();
  });

  it('links to open reports', async () => {
    await renderContent('quizzes', ({store}) =>
      store.questionReports.push(buildQuestionReport()),
    );
    await pressButton(/1 problem reported by staff/);
    await waitFor(() => expect(getCurrentRouteName()).toBe('QuestionReports'));
  });

  it('lists only the questions to check when their notice is pressed', async () => {
    await renderContent('quizzes', ({store}) =>
      store.questions.push(
        buildQuestion({statement: 'Flagged', needsReview: true}),
        buildQuestion({statement: 'Unflagged'}),
      ),
    );
    await pressButton(/1 question needs a check/);
    expect(await screen.findByText('Flagged')).toBeOnTheScreen();
    expect(screen.queryByText('Unflagged')).toBeNull();
  });

  it('opens Topics from the add sheet', async () => {
    await renderContent('quizzes');
    await pressButton('Add content');
    await pressButton(/Rename or merge/);
    await waitFor(() => expect(getCurrentRouteName()).toBe('Topics'));
  });
});

describe('Questions', () => {
  const topic = buildTopic({name: 'Bar'});
  const addQuestions = ({store}: TestApp) => {
    store.topics.push(topic);
    store.questions.push(
      buildQuestion({statement: 'Ice is food.', topicId: topic.id}),
      buildQuestion({statement: 'Oil burns.', status: 'draft'}),
    );
  };

  it('searches on the server', async () => {
    await renderContent('questions', addQuestions);
    await screen.findByText('Oil burns.');
    await fillField('Search questions', 'Ice');
    await waitForRemoval('Oil burns.');
    expect(screen.getByText('Ice is food.')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await renderContent('questions', addQuestions);
    await screen.findByText('Ice is food.');
    await fireEvent.press(screen.getByRole('checkbox', {name: 'Drafts'}));
    await waitForRemoval('Ice is food.');
    expect(screen.getByText('Oil burns.')).toBeOnTheScreen();
  });

  it('filters by topic', async () => {
    await renderContent('questions', addQuestions);
    await screen.findByText('Oil burns.');
    await pressButton(/All topics/);
    await fireEvent.press(await screen.findByRole('radio', {name: 'Bar'}));
    await waitForRemoval('Oil burns.');
    expect(screen.getByText('Ice is food.')).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await renderContent('questions', addQuestions);
    await fillField('Search questions', 'saffron');
    await pressButton('Clear filters');
    expect(await screen.findByText('Oil burns.')).toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    const {server} = await renderContent('questions', ({store}) =>
      store.questions.push(...buildQuestions(51)),
    );
    await fireEvent(await screen.findByText('Statement 1'), 'endReached');
    await waitFor(() =>
      expect(
        server
          .getRequests('GET /teams/{teamId}/questions')
          .map(({query}) => query.offset),
      ).toEqual([0, 50]),
    );
  });
});

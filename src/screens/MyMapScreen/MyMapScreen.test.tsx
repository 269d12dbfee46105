import {screen} from '@testing-library/react-native';
import {pressButton, pressTab} from '../../../test/interactions';
import {
  buildMistake,
  buildProgress,
} from '../../../test/memory-server/handlers/knowledge';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';

function addTopics({store}: TestApp) {
  const progress = buildProgress({
    questionCount: 16,
    knownCount: 5,
    learningCount: 8,
    unaskedCount: 3,
    percentKnown: 31,
    state: 'learning',
  });
  store.knowledgeMap = {
    total: progress,
    topics: [
      {id: 'allergens', name: 'Allergens', progress},
      {id: 'wine', name: 'Wine list', progress: buildProgress()},
    ],
  };
}

function renderMyMap(arrange?: (app: TestApp) => unknown) {
  return renderApp({role: 'staff', route: {tab: 'MyMap'}, arrange});
}

test('shows the total of known questions', async () => {
  await renderMyMap(addTopics);
  expect(await screen.findByText('You know 5 of 16')).toBeOnTheScreen();
});

test('names the state and counts of each tile', async () => {
  await renderMyMap(addTopics);
  expect(
    await screen.findByRole('button', {
      name: '31%, Allergens, 5 known, 8 learning, 3 not asked, Learning',
    }),
  ).toBeOnTheScreen();
});

test('shows a dash for a topic without questions', async () => {
  await renderMyMap(addTopics);
  expect(
    await screen.findByRole('button', {name: /Wine list/}),
  ).toHaveTextContent(/–/);
});

test('opens a topic from its tile', async () => {
  await renderMyMap(addTopics);
  await pressButton(/Allergens/);
  expect(getCurrentRouteName()).toBe('TopicQuestions');
});

test('shows the empty state without topics', async () => {
  await renderMyMap();
  expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
});

test('shows a mistake with its rate, counts and explanation', async () => {
  await renderMyMap(({store}) => store.memberMistakes.push(buildMistake()));
  await pressTab('Mistakes');
  expect(await screen.findByTestId('mistake')).toHaveTextContent(
    /67%.*8 of 12 wrong.*It contains anchovies/,
  );
});

import {fireEvent, screen} from '@testing-library/react-native';
import {buildProgress} from '../../../test/memory-server/handlers/knowledge';
import {renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

const ROUTE = 'GET /teams/{teamId}/map/topics/{topicId}';

const UNASKED: Schemas['QuestionKnowledge'] = {
  id: 'sesame',
  statement: 'Sesame is an allergen.',
  state: 'unasked',
  wrongCount: 0,
  answerCount: 0,
};
const KNOWN: Schemas['QuestionKnowledge'] = {
  id: 'anchovy',
  statement: 'Anchovy is a fish.',
  state: 'known',
  wrongCount: 1,
  answerCount: 3,
  answer: true,
};

/** Serves one question per page. */
function renderTopic(
  questions: Schemas['QuestionKnowledge'][],
  memberId?: string,
) {
  return renderApp({
    role: memberId ? 'admin' : 'staff',
    route: {name: 'TopicQuestions', params: {topicId: 'allergens', memberId}},
    arrange: ({server}) =>
      server.override(ROUTE, ({query}) => {
        const offset = Number(query?.offset);
        return {
          memberName: 'Dev Patel',
          topic: {
            id: 'allergens',
            name: 'Allergens',
            progress: buildProgress(),
          },
          items: questions.slice(offset, offset + 1),
          totalCount: questions.length,
          nextOffset: offset + 1 < questions.length ? offset + 1 : undefined,
        };
      }),
  });
}

test('shows the state and answer of an asked question', async () => {
  await renderTopic([KNOWN]);
  expect(await screen.findByTestId('topic-question')).toHaveTextContent(
    /Known.*Answer: True.*1 of 3 wrong/,
  );
});

test('shows no answer for an unasked question', async () => {
  await renderTopic([UNASKED]);
  expect(await screen.findByTestId('topic-question')).not.toHaveTextContent(
    /Answer/,
  );
});

test('loads the next page at the end of the list', async () => {
  await renderTopic([UNASKED, KNOWN]);
  await fireEvent(await screen.findByText(UNASKED.statement), 'endReached');
  expect(await screen.findByText(KNOWN.statement)).toBeOnTheScreen();
});

test('requests and names the member that an admin opened', async () => {
  const {server} = await renderTopic([KNOWN], 'dev');
  expect(await screen.findByText('Dev Patel')).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)[0].query).toMatchObject({memberId: 'dev'});
});

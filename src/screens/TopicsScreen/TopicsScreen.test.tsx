import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server';
import {buildTopic} from '../../../test/memory-server/contentRecords';
import {renderApp} from '../../../test/renderApp';

async function openWineTopic() {
  const [bar, wine] = [buildTopic({name: 'Bar'}), buildTopic({name: 'Wine'})];
  const {server} = await renderApp({
    route: {name: 'Topics'},
    arrange: ({store}) => store.topics.push(bar, wine),
  });
  await pressButton(/Wine/);
  return {server, bar, wine};
}

it('explains where topics come from when there are none', async () => {
  await renderApp({route: {name: 'Topics'}});
  expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
});

it('shows the new name after a rename', async () => {
  await openWineTopic();
  await fillField('Name', 'Wine list');
  await pressButton('Save');
  expect(await screen.findByText('Wine list')).toBeOnTheScreen();
});

it('shows a taken name beside the field', async () => {
  const {server} = await openWineTopic();
  server.fail(
    'PUT /teams/{teamId}/topics/{topicId}',
    createFieldError('name', 'topic_name_taken'),
  );
  await pressButton('Save');
  expect(
    await screen.findByText(/Another topic has this name/),
  ).toBeOnTheScreen();
});

it('merges into another topic after confirmation', async () => {
  const {server, bar, wine} = await openWineTopic();
  await pressButton(/Merge into another topic/);
  await pressButton(/Bar/);
  await pressButton('Merge');
  await screen.findByText('Topics merged');
  expect(
    server.getRequests('POST /teams/{teamId}/topics/{topicId}/merge'),
  ).toMatchObject([{path: {topicId: wine.id}, body: {targetTopicId: bar.id}}]);
});

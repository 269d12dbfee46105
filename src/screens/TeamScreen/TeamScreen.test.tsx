import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressTab} from '../../../test/interactions';
import {buildMistake} from '../../../test/memory-server/handlers/knowledge';
import {
  getCurrentRouteName,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';
import {navigationRef} from '../../shared/navigation';

function addTeamMap({store}: TestApp) {
  store.teamMap.topics = [
    {id: 'allergens', name: 'Allergens', percentKnown: 40, isHighlighted: true},
    {id: 'closing', name: 'Closing', percentKnown: 90, isHighlighted: false},
  ];
  store.teamMap.members = [
    {
      id: 'ana',
      displayName: 'Ana Ruiz',
      cells: [
        {percentKnown: 40, state: 'learning'},
        {percentKnown: 90, state: 'known'},
      ],
    },
  ];
  store.teamMistakes = [buildMistake({statement: 'Missed by the team'})];
  store.memberMistakes = [buildMistake({statement: 'Missed by Ana'})];
}

function renderTeam(arrange: (app: TestApp) => unknown = addTeamMap) {
  return renderApp({route: {tab: 'Team'}, arrange});
}

test('names the highlighted topics in a banner', async () => {
  await renderTeam();
  expect(
    await screen.findByText('Allergens is below your 80% goal'),
  ).toBeOnTheScreen();
});

test('marks only highlighted columns for screen readers', async () => {
  await renderTeam();
  expect(
    await screen.findByRole('heading', {name: /below goal/}),
  ).toHaveAccessibleName('Allergens, below goal');
});

test("opens a member's topic from a cell", async () => {
  await renderTeam();
  await pressButton('Ana Ruiz, Closing: 90% known');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TopicQuestions',
    params: {topicId: 'closing', memberId: 'ana'},
  });
});

test('mounts only the first rows of a large team', async () => {
  await renderTeam(app => {
    addTeamMap(app);
    const [member] = app.store.teamMap.members;
    app.store.teamMap.members = Array.from({length: 200}, (_, index) => ({
      ...member,
      id: `member-${index}`,
    }));
  });
  const rows = await screen.findAllByRole('button', {name: 'Ana R.'});
  expect(rows.length).toBeLessThan(30);
});

test('offers the invite when the team has no staff', async () => {
  await renderTeam(app => {
    addTeamMap(app);
    app.store.teamMap.members = [];
  });
  await pressButton('Invite staff');
  expect(getCurrentRouteName()).toBe('Invite');
});

test("lists the team's mistakes by default", async () => {
  await renderTeam();
  await pressTab('Mistakes');
  expect(await screen.findByText('Missed by the team')).toBeOnTheScreen();
});

test("lists a chosen person's mistakes", async () => {
  const {server} = await renderTeam();
  await pressTab('Mistakes');
  await pressButton('Choose a person');
  await fireEvent.press(await screen.findByRole('radio', {name: /Ana Ruiz/}));
  expect(await screen.findByText('Missed by Ana')).toBeOnTheScreen();
  expect(
    server.getRequests('GET /teams/{teamId}/mistakes')[0].query,
  ).toMatchObject({memberId: 'ana'});
});

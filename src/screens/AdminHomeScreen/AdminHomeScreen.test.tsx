import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {buildMistake} from '../../../test/memory-server/handlers/knowledge';
import {buildOverviewMember} from '../../../test/memory-server/handlers/overview';
import {getCurrentRouteName, renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

function renderOverview(fields: Partial<Schemas['Overview']> = {}) {
  return renderApp({
    plan: 'pro',
    arrange: ({store}) =>
      Object.assign(store.overview, {
        requiredCount: 1,
        setup: {
          hasQuestions: true,
          hasActiveQuiz: true,
          hasStaff: true,
          hasAttempt: true,
        },
        members: [
          buildOverviewMember({
            displayName: 'Ana Ruiz',
            status: 'met_goal',
            isBehind: false,
          }),
          buildOverviewMember({displayName: 'Dev Patel'}),
          buildOverviewMember({
            displayName: 'Gus Tran',
            status: 'resting',
            isBehind: false,
          }),
        ],
        ...fields,
      }),
  });
}

test('leads a new team from the checklist to the starter packs', async () => {
  await renderApp();
  await pressButton(/Add questions/);
  expect(getCurrentRouteName()).toBe('StarterPacks');
});

test('leaves resting members out of the goal count', async () => {
  await renderOverview();
  expect(await screen.findByText('1/2')).toBeOnTheScreen();
});

test('compares accuracy with the last cycle that had answers', async () => {
  await renderOverview({
    trend: [
      {
        startsAt: '2026-12-28T09:00:00Z',
        isOpen: false,
        correctCount: 79,
        answerCount: 100,
      },
      {
        startsAt: '2027-01-04T09:00:00Z',
        isOpen: false,
        correctCount: 0,
        answerCount: 0,
      },
      {
        startsAt: '2027-01-11T09:00:00Z',
        isOpen: true,
        correctCount: 17,
        answerCount: 20,
      },
    ],
  });
  expect(
    await screen.findByText('Accuracy 85%, up 6 points'),
  ).toBeOnTheScreen();
});

test('replaces Remind once everyone behind is reminded', async () => {
  await renderOverview();
  await pressButton('Remind');
  expect(await screen.findByText('Reminded today')).toBeOnTheScreen();
});

test('reports a failed reminder and keeps the button', async () => {
  const {server} = await renderOverview();
  server.fail('POST /teams/{teamId}/reminders');
  await pressButton('Remind');
  expect(await screen.findByText(/try again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Remind'})).toBeOnTheScreen();
});

test.each<[RegExp, Partial<Schemas['Overview']>, string]>([
  [
    /Allergens is a shared gap/,
    {sharedGaps: [{topicId: 'allergens', name: 'Allergens', percentKnown: 33}]},
    'Team',
  ],
  [/3 unanswered questions/, {openGapCount: 3}, 'Assistant'],
  [/1 reported problem/, {openReportCount: 1}, 'QuestionReports'],
  [/Activate a quiz/, {requiredCount: 0}, 'Content'],
  [/Dev Patel/, {}, 'Person'],
  [/^Profile/, {}, 'Profile'],
])('opens the right screen from %s', async (name, fields, expectedRoute) => {
  await renderOverview(fields);
  await pressButton(name);
  expect(getCurrentRouteName()).toBe(expectedRoute);
});

describe('briefing', () => {
  const briefing = [
    buildMistake({statement: 'Caesar dressing has no fish.'}),
    buildMistake({
      statement: 'Sesame is an allergen.',
      answer: true,
      explanation: '',
    }),
  ];

  test('moves to the next question', async () => {
    await renderOverview({briefing});
    await pressButton('Next question');
    expect(screen.getByText('Sesame is an allergen.')).toBeOnTheScreen();
  });

  test('shares every question with its answer', async () => {
    const {services, team} = await renderOverview({briefing});
    await pressButton('Share');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `${team.name}: pre-shift briefing\n\n` +
        '1. True or false? Caesar dressing has no fish.\nAnswer: False. It contains anchovies.\n\n' +
        '2. True or false? Sesame is an allergen.\nAnswer: True.',
    );
  });
});

test('the summary says when every member is resting', async () => {
  await renderOverview({
    members: [buildOverviewMember({status: 'resting', isBehind: false})],
  });

  expect(await screen.findByText('Everyone is resting')).toBeOnTheScreen();
});

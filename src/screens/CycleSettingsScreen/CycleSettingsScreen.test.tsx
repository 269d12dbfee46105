import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server';
import {renderApp} from '../../../test/renderApp';
import type {Schemas} from '../../shared/api';

function renderSettings(overrides: Partial<Schemas['CycleSettings']> = {}) {
  return renderApp({
    route: {name: 'CycleSettings'},
    arrange: ({store}) => Object.assign(store.cycleSettings, overrides),
  });
}

async function selectRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

async function saveRules() {
  await pressButton('Save');
  await screen.findByText('Cycle rules saved');
}

test('saving sends every changed rule', async () => {
  const {store} = await renderSettings();

  await pressButton('Increase Quizzes required');
  await pressButton('Decrease Accuracy goal');
  await selectRadio('Every 2 weeks');
  await pressButton('Starts on: Monday');
  await selectRadio('Sunday');
  await pressButton(/^Starts at/);
  await selectRadio(/^2:00\sAM/);
  await saveRules();

  expect(store.cycleSettings.rules).toEqual({
    requiredPerCycle: 2,
    accuracyGoal: 75,
    cycleLength: 'fortnightly',
    boundaryWeekday: 0,
    boundaryHour: 2,
    timezone: 'America/New_York',
  });
});

test('a timezone is found by one of its cities', async () => {
  const {store} = await renderSettings();

  await pressButton(/^Timezone: New York/);
  await fillField('Search', 'houston');
  await selectRadio(/^Chicago/);
  await saveRules();

  expect(store.cycleSettings.rules.timezone).toBe('America/Chicago');
});

test('a daily cycle has no weekday', async () => {
  await renderSettings();

  await selectRadio('Daily');

  expect(screen.queryByText('Starts on')).not.toBeOnTheScreen();
});

test.each([
  [false, /Nobody has taken a quiz this cycle, so changes apply right away/],
  [true, /changes apply from the next one/],
])(
  'with hasCountedAttempts %s the schedule says %s',
  async (hasCountedAttempts, expected) => {
    await renderSettings({hasCountedAttempts});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('requiring more quizzes than are due shows a warning', async () => {
  await renderSettings({dueQuizCount: 1});
  await screen.findByText('Quizzes required');
  expect(screen.queryByText(/Only 1 quiz is due/)).not.toBeOnTheScreen();

  await pressButton('Increase Quizzes required');

  expect(screen.getByText(/Only 1 quiz is due/)).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps the input', async () => {
  const {server} = await renderSettings();
  server.fail(
    'PUT /teams/{teamId}/cycle-rules',
    createFieldError('requiredPerCycle', 'required_exceeds_active'),
  );

  await pressButton('Increase Quizzes required');
  await pressButton('Save');

  expect(await screen.findByText(/Auto-Pilot picks fewer/)).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderSettings();

  await pressButton('Increase Accuracy goal');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderApp, type TestApp} from '../../../test/renderApp';

function renderAutoPilot(arrange?: (app: TestApp) => unknown) {
  return renderApp({plan: 'pro', route: {name: 'AutoPilot'}, arrange});
}

// Role queries do not match Android's switch, so it is found by its label.
async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

async function saveAutoPilot() {
  await pressButton('Save');
  await screen.findByText('Auto-Pilot saved');
}

test('the free plan shows the upgrade sheet instead of the form', async () => {
  await renderApp({route: {name: 'AutoPilot'}});

  expect(await screen.findByText('Not now')).toBeOnTheScreen();
  expect(screen.queryByText('Rotate quizzes for me')).not.toBeOnTheScreen();
});

test('saving turns Auto-Pilot on with rests', async () => {
  const {store} = await renderAutoPilot();

  await setSwitch('Rotate quizzes for me', true);
  await pressButton('Decrease Quizzes per cycle');
  await setSwitch('Give people a rest', true);
  await saveAutoPilot();

  expect(store.cycleSettings.autoPilot).toEqual({
    enabled: true,
    activePerCycle: 2,
    restInterval: 4,
  });
});

test('turning rests off saves no interval', async () => {
  const {store} = await renderAutoPilot(({store: {cycleSettings}}) =>
    Object.assign(cycleSettings.autoPilot, {enabled: true, restInterval: 3}),
  );

  await setSwitch('Give people a rest', false);
  await saveAutoPilot();

  expect(store.cycleSettings.autoPilot.restInterval).toBeUndefined();
});

test('quizzes per cycle cannot go below the required count', async () => {
  await renderAutoPilot(({store}) => {
    store.cycleSettings.rules.requiredPerCycle = 3;
  });

  await setSwitch('Rotate quizzes for me', true);
  await screen.findByText('Next cycle');

  expect(
    screen.getByRole('button', {name: 'Decrease Quizzes per cycle'}),
  ).toBeDisabled();
});

test('the preview lists the selected quizzes and who rests', async () => {
  await renderAutoPilot(({store}) =>
    Object.assign(store.autoPilotPreview, {
      activeQuizCount: 4,
      quizzes: [{id: 'q', title: 'Wine', mistakeCount: 7, isRepeat: false}],
      restingNames: ['Ben Kowalski', 'Fay Lin'],
    }),
  );

  await setSwitch('Rotate quizzes for me', true);

  expect(await screen.findByText('Wine')).toBeOnTheScreen();
  expect(screen.getByText('7 team mistakes')).toBeOnTheScreen();
  expect(screen.getByText('Ben K. and Fay L.')).toBeOnTheScreen();
});

test('the preview follows unsaved changes', async () => {
  const {server} = await renderAutoPilot();

  await setSwitch('Rotate quizzes for me', true);
  await pressButton('Increase Quizzes per cycle');

  await waitFor(() =>
    expect(
      server.getRequests('GET /teams/{teamId}/auto-pilot/preview').at(-1),
    ).toMatchObject({query: {activePerCycle: 4}}),
  );
});

test.each([
  [0, 'Nothing is due yet, so Auto-Pilot starts right away.'],
  [2, 'Changes apply from the next cycle.'],
])('with %i due quizzes it says "%s"', async (dueQuizCount, expected) => {
  await renderAutoPilot(({store}) => {
    store.cycleSettings.dueQuizCount = dueQuizCount;
  });

  await setSwitch('Rotate quizzes for me', true);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

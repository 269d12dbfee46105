import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp, setOnline} from '../../../test/renderApp';

const route = {name: 'TeamDetails'} as const;

test('saving stores the name and the restaurant type', async () => {
  const {team} = await renderApp({route});

  await fillField('Team name', 'Dockside');
  await fireEvent.press(screen.getByRole('radio', {name: 'Bar'}));
  await pressButton('Save');

  await screen.findByText('Team details saved.');
  expect(team).toMatchObject({name: 'Dockside', restaurantType: 'bar'});
});

test('a blank name is refused beside the field', async () => {
  await renderApp({route});

  await fillField('Team name', '  ');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeVisible();
});

test('a failed save keeps the input', async () => {
  await setOnline(await renderApp({route}), false);

  await fillField('Team name', 'Dockside');
  await pressButton('Save');

  await screen.findByText(/Can't reach Truebite/);
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Dockside');
});

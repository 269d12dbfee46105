import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../../../test/renderUi';
import {Text} from '../primitives/Text';
import {OptionSheet} from './OptionSheet';

async function renderSheet(optionCount: number) {
  const handlers = {onSelect: jest.fn(), onDismiss: jest.fn()};
  const options = Array.from({length: optionCount}, (_, value) => ({
    value,
    label: `Table ${value}`,
  }));
  await renderUi(
    <>
      <Text>Screen content</Text>
      <OptionSheet
        visible
        title="Table"
        options={options}
        value={0}
        {...handlers}
      />
    </>,
  );
  return handlers;
}

test('reports the chosen value and closes', async () => {
  const {onSelect, onDismiss} = await renderSheet(3);
  await userEvent.press(screen.getByRole('radio', {name: 'Table 2'}));
  expect(onSelect).toHaveBeenCalledWith(2);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('filters a long list by the search text', async () => {
  await renderSheet(30);
  await userEvent.paste(screen.getByLabelText('Search'), 'table 27');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Table 27');
});

test('hides the screen behind it from screen readers', async () => {
  await renderSheet(3);
  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('closes when the backdrop is pressed', async () => {
  const {onDismiss} = await renderSheet(3);
  await userEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../../../test/renderUi';
import {Stepper} from './Stepper';

async function renderStepper(value: number) {
  const onChange = jest.fn();
  await renderUi(
    <Stepper
      title="Goal"
      value={value}
      min={50}
      max={100}
      step={5}
      onChange={onChange}
    />,
  );
  return onChange;
}

test('clamps a step to the maximum', async () => {
  const onChange = await renderStepper(98);
  await userEvent.press(screen.getByRole('button', {name: 'Increase Goal'}));
  expect(onChange).toHaveBeenCalledWith(100);
});

test('disables Decrease at the minimum', async () => {
  await renderStepper(50);
  expect(screen.getByRole('button', {name: 'Decrease Goal'})).toBeDisabled();
});

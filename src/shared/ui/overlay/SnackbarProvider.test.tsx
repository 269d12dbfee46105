import {act, screen, userEvent} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {renderUi} from '../../../../test/renderUi';
import {Button} from '../controls/Button';
import {useSnackbar} from './SnackbarProvider';

function Triggers({onUndo}: {onUndo: () => void}) {
  const {showMessage, showError} = useSnackbar();
  return (
    <>
      <Button
        label="Delete"
        onPress={() => showMessage('Deleted', {label: 'Undo', onPress: onUndo})}
      />
      <Button label="Fail" onPress={() => showError({code: 'not_found'})} />
    </>
  );
}

test('runs the action of a message', async () => {
  const onUndo = jest.fn();
  await renderUi(<Triggers onUndo={onUndo} />);
  await userEvent.press(screen.getByText('Delete'));
  await userEvent.press(await screen.findByText('Undo'));
  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('shows an error as a translated sentence', async () => {
  await renderUi(<Triggers onUndo={jest.fn()} />);
  await userEvent.press(screen.getByText('Fail'));
  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});

test('stays above the keyboard', async () => {
  await renderUi(<Triggers onUndo={jest.fn()} />);
  const endCoordinates = {height: 300};
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates}),
  );

  await userEvent.press(screen.getByText('Fail'));

  const raisedViews = screen.container.queryAll(
    ({props}) => StyleSheet.flatten(props.style)?.bottom === 372,
  );
  expect(raisedViews).toHaveLength(1);
});

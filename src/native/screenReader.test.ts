import {waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {screenReader} from './screenReader';

it('reports the current state to a new subscriber', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const listener = jest.fn();

  screenReader.subscribe(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
});

it('subscribes to later changes', () => {
  const listener = jest.fn();

  screenReader.subscribe(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith(
    'screenReaderChanged',
    listener,
  );
});

it('announces a message', () => {
  screenReader.announce('Correct');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Correct',
  );
});

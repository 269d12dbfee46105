import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: {
    notificationSuccess: 'notificationSuccess',
    notificationError: 'notificationError',
    selection: 'selection',
  },
  trigger: jest.fn(),
}));

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays %s as %s', (feedback, expected) => {
  haptics.trigger(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});

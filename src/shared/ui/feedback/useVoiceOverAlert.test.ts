import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {useVoiceOverAlert} from './useVoiceOverAlert';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'Required', ['Required']],
  ['ios', undefined, []],
  ['android', 'Required', []],
] as const)(
  'on %s the message %s announces %j',
  async (os, message, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    const announced: string[] = [];
    jest
      .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
      .mockImplementation(text => announced.push(text));

    await renderHook(() => useVoiceOverAlert(message));

    expect(announced).toEqual(expected);
  },
);

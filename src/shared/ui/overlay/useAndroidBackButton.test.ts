import {renderHook} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {useAndroidBackButton} from './useAndroidBackButton';

/** Returns the subscribed handlers, newest first, which is the order they run in. */
function recordBackHandlers() {
  const handlers: Function[] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      handlers.unshift(handler);
      return {remove: () => handlers.splice(handlers.indexOf(handler), 1)};
    });
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

test('back closes the dialog above a sheet that has rendered since', async () => {
  const handlers = recordBackHandlers();
  const dismiss = jest.fn();
  const sheet = await renderHook(() =>
    useAndroidBackButton(true, () => dismiss('sheet')),
  );
  await renderHook(() => useAndroidBackButton(true, () => dismiss('dialog')));
  await sheet.rerender(undefined);

  handlers[0]();

  expect(dismiss.mock.calls).toEqual([['dialog']]);
});

test('a closed overlay leaves back to the navigator', async () => {
  const handlers = recordBackHandlers();

  await renderHook(() => useAndroidBackButton(false, jest.fn()));

  expect(handlers).toEqual([]);
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'es-MX'}, {languageTag: 'en-US'}],
  getTimeZone: () => 'America/Chicago',
}));
jest.mock('./documentPicker', () => ({}));
jest.mock('./haptics', () => ({}));
jest.mock('./network', () => ({createNetworkState: jest.fn()}));
jest.mock('./notifications', () => ({createNotifications: jest.fn()}));
jest.mock('./secureStorage', () => ({}));
jest.mock('./sharing', () => ({}));

const apiUrl = 'https://api.example.com';

it("opens the app's own key-value database", () => {
  createNativeServices(apiUrl);

  expect(createAsyncStorage).toHaveBeenCalledWith('truebite');
});

it('copies text to the clipboard', () => {
  createNativeServices(apiUrl).clipboard.setText('K7P2QX');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7P2QX');
});

it("reports the phone's languages in order, and its timezone", () => {
  const {locale} = createNativeServices(apiUrl);

  expect(locale.getLanguageTags()).toEqual(['es-MX', 'en-US']);
  expect(locale.getTimezone()).toBe('America/Chicago');
});

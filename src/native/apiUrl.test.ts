import Config from 'react-native-config';
import {readApiUrl, readReleaseApiUrl} from './apiUrl';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readReleaseApiUrl()).toBe('https://api.example.com');
});

it('treats an empty API_URL as unset', () => {
  Config.API_URL = '';

  expect(readApiUrl()).toBeUndefined();
});

it.each([undefined, 'http://api.example.com'])(
  'refuses API_URL %s in a release build',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readReleaseApiUrl).toThrow('must start with https://');
  },
);

import * as Keychain from 'react-native-keychain';
import {keychainStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const entry = {service: 'token', storage: 'keychain' as Keychain.STORAGE_TYPE};

it('stores a value under its own service, on this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue(entry);

  await keychainStorage.setItem('token', 'secret');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'this-device-only',
  });
});

it('rejects when the keychain stores nothing', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keychainStorage.setItem('token', 'secret')).rejects.toThrow(
    'did not store',
  );
});

it('returns the stored password', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    ...entry,
    username: 'token',
    password: 'secret',
  });

  expect(await keychainStorage.getItem('token')).toBe('secret');
});

it('returns null for a missing key', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychainStorage.getItem('token')).toBeNull();
});

it('resets the service of a removed key', async () => {
  await keychainStorage.removeItem('token');

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'token',
  });
});

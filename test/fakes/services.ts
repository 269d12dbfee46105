import type {
  Billing,
  DocumentPicker,
  HapticFeedback,
  Services,
  SharedFile,
  SocketOptions,
} from '../../src/shared/services';
import {FakeNotifications} from './notifications';
import {ObservableValue} from './observable';
import {FakeSocket} from './socket';
import {FakeStorage} from './storage';

function createFakeBilling(): jest.Mocked<Billing> {
  return {
    getEntitlement: jest.fn().mockResolvedValue(null),
    purchase: jest.fn().mockResolvedValue({receipt: 'test-receipt'}),
    restore: jest.fn().mockResolvedValue(null),
  };
}

/** In-memory services, with the members that tests use to drive and inspect them. */
export function createFakeServices() {
  const billing = createFakeBilling();
  const sockets: FakeSocket[] = [];
  const isOnline = new ObservableValue(true);
  const isScreenReaderEnabled = new ObservableValue(false);
  const documentPicker: jest.Mocked<DocumentPicker> = {
    pickFile: jest.fn().mockResolvedValue(null),
  };

  const services = {
    apiUrl: 'https://api.truebite.test',
    billing,
    clipboard: {setText: jest.fn<void, [string]>()},
    createBilling: (): Billing => billing,
    createSocket(options: SocketOptions) {
      const socket = new FakeSocket(options);
      sockets.push(socket);
      return socket;
    },
    documentPicker,
    haptics: {trigger: jest.fn<void, [HapticFeedback]>()},
    keyValueStorage: new FakeStorage(),
    locale: {
      getLanguageTags: jest.fn(() => ['en-US']),
      getTimezone: jest.fn(() => 'America/New_York'),
    },
    network: {subscribe: isOnline.subscribe, setOnline: isOnline.set},
    notifications: new FakeNotifications(),
    screenReader: {
      subscribe: isScreenReaderEnabled.subscribe,
      setEnabled: isScreenReaderEnabled.set,
      announce: jest.fn<void, [string]>(),
    },
    secureStorage: new FakeStorage(),
    sharing: {
      shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
      shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    },
    sockets,
  };
  return services satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

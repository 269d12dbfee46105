import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {getLocales, getTimeZone} from 'react-native-localize';
import {createWebSocket, type Services} from '../shared/services';
import {createActivationCodeBillingFactory} from './activationCodeBilling';
import {documentPicker} from './documentPicker';
import {haptics} from './haptics';
import {createNetworkState} from './network';
import {createNotifications} from './notifications';
import {screenReader} from './screenReader';
import {keychainStorage} from './secureStorage';
import {sharing} from './sharing';

/** Call once, outside React: it registers the background notification handler. */
export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    clipboard: {setText: text => Clipboard.setString(text)},
    createBilling: createActivationCodeBillingFactory(keychainStorage),
    createSocket: createWebSocket,
    documentPicker,
    haptics,
    keyValueStorage: createAsyncStorage('truebite'),
    locale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      getTimezone: getTimeZone,
    },
    network: createNetworkState(),
    notifications: createNotifications(),
    screenReader,
    secureStorage: keychainStorage,
    sharing,
  };
}

import {createWebSocket, type Services} from '../../../src/shared/services';
import {createDevBillingFactory} from '../../billing';
import {browserDocumentPicker} from './documentPicker';
import {browserNetwork} from './network';
import {createBrowserNotifications} from './notifications';
import {createBrowserScreenReader} from './screenReader';
import {browserSharing} from './sharing';
import {createBrowserStorage} from './storage';

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    createBilling: createDevBillingFactory(apiUrl),
    createSocket: createWebSocket,
    documentPicker: browserDocumentPicker,
    haptics: {trigger: () => {}},
    keyValueStorage: createBrowserStorage('storage:'),
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network: browserNetwork,
    notifications: createBrowserNotifications(),
    screenReader: createBrowserScreenReader(),
    secureStorage: createBrowserStorage('secure:'),
    sharing: browserSharing,
  };
}

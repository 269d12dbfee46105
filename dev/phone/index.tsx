import '../../src/native/polyfills';

import {AppRegistry, Platform} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/app';
import {createNativeServices, readApiUrl} from '../../src/native';
import {createDevBillingFactory} from '../billing';

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const DEV_SERVER_HOST = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';

const apiUrl = readApiUrl() ?? `http://${DEV_SERVER_HOST}:8080`;
const services = {
  ...createNativeServices(apiUrl),
  createBilling: createDevBillingFactory(apiUrl),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

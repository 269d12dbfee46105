import './src/native/polyfills';

import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/app';
import {createNativeServices, readReleaseApiUrl} from './src/native';

const services = createNativeServices(readReleaseApiUrl());

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

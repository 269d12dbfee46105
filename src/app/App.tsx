import type {AxiosAdapter} from 'axios';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {PreferencesProvider, usePreferences} from '../entities/preferences';
import {SessionProvider} from '../entities/session';
import {LinkProvider} from '../features/open-link';
import {useDeviceStateSync} from '../shared/api';
import {ServicesProvider, type Services} from '../shared/services';
import {UiProvider} from '../shared/ui';
import {CrashScreen} from './CrashScreen';
import {SessionContent} from './SessionContent';

interface Props {
  services: Services;
  /** Replaces the network transport of the API client. */
  httpAdapter?: AxiosAdapter;
}

function ThemedApp({httpAdapter}: Pick<Props, 'httpAdapter'>) {
  useDeviceStateSync();
  return (
    <UiProvider themePreference={usePreferences().theme}>
      <LinkProvider>
        <SessionProvider httpAdapter={httpAdapter}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <SessionContent />
          </ErrorBoundary>
        </SessionProvider>
      </LinkProvider>
    </UiProvider>
  );
}

export function App({services, httpAdapter}: Props) {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PreferencesProvider>
            <ThemedApp httpAdapter={httpAdapter} />
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

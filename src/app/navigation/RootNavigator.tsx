import {NavigationContainer} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {navigationRef} from '../../shared/navigation';
import {toNavigationTheme, OverlayHost, useTheme} from '../../shared/ui';
import {RootStack} from './RootStack';

/** Renders the app's screens, and `children` once navigation is ready. */
export function RootNavigator({children}: {children?: ReactNode}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <OverlayHost>
        <RootStack />
        {isReady && children}
      </OverlayHost>
    </NavigationContainer>
  );
}

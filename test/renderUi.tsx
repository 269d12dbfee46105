import {render} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {UiProvider} from '../src/shared/ui';

/** Renders `children` with the UI kit's providers only. */
export function renderUi(children: ReactNode) {
  return render(
    <GestureHandlerRootView>
      <UiProvider themePreference="light">{children}</UiProvider>
    </GestureHandlerRootView>,
  );
}

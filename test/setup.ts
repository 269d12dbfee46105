import '@testing-library/react-native/dont-cleanup-after-each';
import {timeoutManager} from '@tanstack/react-query';
import {cleanup, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

type NodeTimer = number & {unref(): number};

setUpTests();
configure({asyncUtilTimeout: 10_000});

// The automatic cleanup first yields to timers, whose updates then run outside act.
afterEach(() => cleanup());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Testing Library adds a glyph to its control's name although it is aria-hidden.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: 'MaterialDesignIcons',
}));

// The query cache's eviction timers run for days and must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as NodeTimer).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) =>
    (setInterval(callback, delay) as NodeTimer).unref(),
  clearInterval: timer => clearInterval(timer),
});

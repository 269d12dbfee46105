import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetworkState} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

it('turns the reachability poll off', () => {
  createNetworkState();

  const configuration = netInfo.configure.mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  {isConnected: true, expected: true},
  {isConnected: null, expected: true},
  {isConnected: false, expected: false},
])(
  'reports isConnected $isConnected as $expected',
  ({isConnected, expected}) => {
    const listener = jest.fn();
    createNetworkState().subscribe(listener);

    netInfo.addEventListener.mock.lastCall?.[0]({isConnected} as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

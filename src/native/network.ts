import NetInfo from '@react-native-community/netinfo';
import type {NetworkState} from '../shared/services';

export function createNetworkState(): NetworkState {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // An unknown state (`null`) counts as online, so requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services';

/** Makes queries pause offline, and refetch on reconnect and on foreground. */
export function useDeviceStateSync(): void {
  const {network} = useServices();

  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

import {useEffect} from 'react';
import {useIsScreenReaderEnabled, useServices} from '../../../shared/services';

/** Has an enabled screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string): void {
  const {screenReader} = useServices();
  const isEnabled = useIsScreenReaderEnabled();
  useEffect(() => {
    if (isEnabled) {
      screenReader.announce(message);
    }
  }, [isEnabled, message, screenReader]);
}

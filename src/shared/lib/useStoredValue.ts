import {useCallback, useEffect, useState} from 'react';
import type {StringStorage} from '../services';

/**
 * Keeps a string in state and in `storage`. The value is `undefined` until it
 * has been read, and `null` when none is stored.
 */
export function useStoredValue<Value extends string>(
  storage: StringStorage,
  key: string,
) {
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    const applyStored = (stored: string | null) =>
      setValue(current =>
        current === undefined ? (stored as Value | null) : current,
      );
    storage.getItem(key).then(applyStored, () => applyStored(null));
  }, [storage, key]);

  const storeValue = useCallback(
    (next: Value | null) => {
      setValue(next);
      void (next === null
        ? storage.removeItem(key)
        : storage.setItem(key, next));
    },
    [storage, key],
  );

  return [value, storeValue] as const;
}

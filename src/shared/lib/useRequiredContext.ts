import {useContext, type Context} from 'react';

/** Returns the value of `context`, and throws when it has no provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName ?? 'Context'} has no provider`);
  }
  return value;
}

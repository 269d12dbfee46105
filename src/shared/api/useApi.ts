import {createContext} from 'react';
import {useRequiredContext} from '../lib';
import type {ApiClient} from './client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session, or an anonymous one. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext);
}

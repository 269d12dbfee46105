import {createContext, type PropsWithChildren} from 'react';
import {useRequiredContext} from '../lib';
import type {Services} from './types';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{services: Services}>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

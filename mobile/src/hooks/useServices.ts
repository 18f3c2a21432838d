import { createContext } from 'react';
import type { AppServices } from '../services/appServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}

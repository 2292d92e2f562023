import { createContext } from 'react';
import type { Services } from '../services';
import { useRequired } from './required';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequired(ServicesContext);
}

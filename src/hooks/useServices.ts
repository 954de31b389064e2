import { createContext, useContext } from 'react';
import type { Services } from '../services/services';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useContext(ServicesContext)!;

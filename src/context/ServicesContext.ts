import { createContext } from 'react';
import type { Services } from '../state/createServices';

export const ServicesContext = createContext<Services | null>(null);

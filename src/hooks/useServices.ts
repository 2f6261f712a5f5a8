import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext';
import type { Services } from '../state/createServices';

export function useServices(): Services {
    const services = useContext(ServicesContext);
    if (!services) {
        throw new Error('useServices must be called below ServicesContext');
    }
    return services;
}

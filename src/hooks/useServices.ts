import { useContext } from 'react';
import { type AppServices, ServicesContext } from '../store/servicesContext';

function useAppServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useAppServices requires an enclosing StoreProvider');
  return services;
}

export const useApi = () => useAppServices().api;
export const useDeviceServices = () => useAppServices().device;
export const useMediaCache = () => useAppServices().mediaCache;

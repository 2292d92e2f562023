import { useQuery } from '@tanstack/react-query';
import { createContext, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { DeviceStore, type DeviceState } from '../store/device';
import { useRequired } from './required';
import { useServices } from './ServicesContext';

const DeviceContext = createContext<DeviceStore | null>(null);

export function useDevice(): DeviceStore {
  return useRequired(DeviceContext);
}

export function useDeviceValue<Name extends keyof DeviceState>(name: Name): DeviceState[Name] {
  const device = useDevice();
  return useSyncExternalStore(device.subscribe, () => device.state[name]);
}

export function DeviceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { storage, clock, newId } = useServices();
  const { data: device } = useQuery({
    queryKey: ['device'],
    queryFn: () => DeviceStore.open(storage, clock, newId),
    staleTime: Infinity,
    gcTime: Infinity,
    throwOnError: true,
  });
  return device ? <DeviceContext value={device}>{children}</DeviceContext> : null;
}

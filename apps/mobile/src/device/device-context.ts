import { createContext } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import type { Device } from './device';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}

import { createContext } from 'react';
import type { Device } from '../services/device';

export const DeviceContext = createContext<Device | null>(null);
DeviceContext.displayName = 'DeviceContext';

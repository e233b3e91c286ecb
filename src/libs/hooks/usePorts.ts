import { createContext, useContext } from 'react';
import type { Ports } from '../../types/ports.types';

export const PortsContext = createContext<Ports>({});

export const usePorts = (): Ports => useContext(PortsContext);

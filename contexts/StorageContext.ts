import { createContext } from 'react';
import type { Storage } from '../services/storage';

export const StorageContext = createContext<Storage | null>(null);
StorageContext.displayName = 'StorageContext';

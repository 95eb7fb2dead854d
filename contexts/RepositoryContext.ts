import { createContext } from 'react';
import type { Repository } from '../services/repository';

export const RepositoryContext = createContext<Repository | null>(null);
RepositoryContext.displayName = 'RepositoryContext';

import { createContext } from 'react';
import { DEFAULT_SETTINGS } from '../domain/settings/records';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

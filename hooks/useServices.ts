import { useContext } from 'react';
import {
  ConfirmContext,
  type RequestConfirmation,
} from '../contexts/ConfirmContext';
import { DeviceContext } from '../contexts/DeviceContext';
import { RepositoryContext } from '../contexts/RepositoryContext';
import { SettingsContext } from '../contexts/SettingsContext';
import { StorageContext } from '../contexts/StorageContext';
import {
  ToastControlsContext,
  type ToastControls,
} from '../contexts/ToastContext';
import type { Settings } from '../domain/settings/records';
import type { Device } from '../services/device';
import type { Repository } from '../services/repository';
import type { Storage } from '../services/storage';

import { useRequiredContext } from './useRequiredContext';

export function useDevice(): Device {
  return useRequiredContext(DeviceContext);
}

export function useStorage(): Storage {
  return useRequiredContext(StorageContext);
}

export function useRepository(): Repository {
  return useRequiredContext(RepositoryContext);
}

export function useSettings(): Settings {
  return useContext(SettingsContext);
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext);
}

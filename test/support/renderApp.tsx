import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import App from '../../App';
import type { DatePickerProps, Device } from '../../services/device';
import type { Storage } from '../../services/storage';
import { createBakery, type Bakery } from './createBakery';
import { openSqliteStore } from './sqlite';
import { flushUpdates } from './userActions';

function TestDatePicker({ onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

function createTestDevice(bakery: Bakery) {
  const releaseWakeLock = jest.fn();
  const device = {
    DatePicker: TestDatePicker,
    getCurrentTime: bakery.getCurrentTime,
    hideSplash: jest.fn(),
    keepScreenAwake: jest.fn(() => releaseWakeLock),
    shareText: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    saveFile: jest.fn().mockResolvedValue('saved'),
  } satisfies Device;
  return { ...device, releaseWakeLock };
}

export async function createSqliteBakery() {
  return createBakery(await openSqliteStore());
}

/** Renders the whole app and returns its mocked device. */
export async function renderApp(
  bakery: Bakery,
  storage: Storage = {
    open: async () => bakery.repository,
    recover: bakery.repository.replaceAll,
  },
) {
  const device = createTestDevice(bakery);
  render(<App storage={storage} device={device} />);
  await flushUpdates();
  return device;
}

export async function restartApp(bakery: Bakery) {
  screen.unmount();
  await flushUpdates();
  return renderApp(bakery);
}

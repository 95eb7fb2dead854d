import type { Device, OutputFile, PickFileResult } from '../services/device';
import BrowserDatePicker from './BrowserDatePicker';

function openFileDialog(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(maxBytes: number): Promise<PickFileResult> {
  const file = await openFileDialog();
  if (!file) {
    return { status: 'cancelled' };
  }
  if (file.size > maxBytes) {
    return { status: 'tooLarge', name: file.name };
  }
  return {
    status: 'picked',
    name: file.name,
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}

async function saveFile({
  name,
  mimeType,
  bytes,
}: OutputFile): Promise<'saved'> {
  const href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'saved';
}

/** Shows the text that a phone would pass to its share sheet. */
async function shareText(text: string): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Shared text',
    className: 'w-96 rounded-card bg-card p-5 font-body text-strong',
  });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: 'Close',
    className:
      'mt-4 h-12 w-full rounded-full bg-brand font-body-semibold text-inverse',
  });
  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  dialog.append(
    Object.assign(document.createElement('p'), {
      textContent: text,
      className: 'whitespace-pre-wrap',
    }),
    closeButton,
  );
  document.body.append(dialog);
  dialog.showModal();
}

function keepScreenAwake(): () => void {
  // Headless browsers and hidden tabs refuse the lock.
  const wakeLock = navigator.wakeLock.request('screen').catch(() => null);
  return () => {
    wakeLock.then(lock => lock?.release());
  };
}

export const browserDevice: Device = {
  DatePicker: BrowserDatePicker,
  getCurrentTime: () => new Date(),
  hideSplash: () => undefined,
  keepScreenAwake,
  shareText,
  pickFile,
  saveFile,
};

import { saveDocuments } from '@react-native-documents/picker';
import { cancellationError } from '../../test/native/documentPickerMock';
import {
  Dirs,
  files,
  FileSystem,
  getFile,
  listFiles,
} from '../../test/native/fileAccessMock';
import { saveFile } from './saveFile';

jest.mock('@react-native-documents/picker', () =>
  require('../../test/native/documentPickerMock'),
);
jest.mock('react-native-file-access', () =>
  require('../../test/native/fileAccessMock'),
);

const destinationUri = 'content://documents/1';
const file = {
  name: 'inventory.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.from({ length: 256 }, (_, index) => index),
};

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  files.clear();
  jest.mocked(saveDocuments).mockImplementation(async ({ sourceUris }) => {
    await FileSystem.cp(sourceUris[0]!, destinationUri);
    return [{ uri: destinationUri, name: file.name, error: null }];
  });
});

test('writes every byte to the selected location', async () => {
  expect(await saveFile(file)).toBe('saved');
  expect(getFile(destinationUri)).toEqual(Buffer.from(file.bytes));
});

test.each([
  ['Crème 100% #2.csv', 'Crème 100% #2.csv'],
  ['Rye 50/50.csv', 'Rye 50-50.csv'],
])('saves %s as %s', async (name, fileName) => {
  expect(await saveFile({ ...file, name })).toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ fileName, mimeType: 'text/csv' }),
  );
});

test('leaves no temporary file after saving', async () => {
  await saveFile(file);
  expect(listFiles(Dirs.CacheDir)).toEqual([]);
});

test('leaves no temporary file when the dialog is dismissed', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(cancellationError);
  expect(await saveFile(file)).toBe('cancelled');
  expect(listFiles(Dirs.CacheDir)).toEqual([]);
});

test('leaves no temporary file when saving fails', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(new Error('ENOSPC'));
  await expect(saveFile(file)).rejects.toThrow('ENOSPC');
  expect(listFiles(Dirs.CacheDir)).toEqual([]);
});

test('rejects when the response contains an error', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([
      { uri: destinationUri, name: null, error: 'No data was copied' },
    ]);
  await expect(saveFile(file)).rejects.toThrow('No data was copied');
});

test('returns saved when only the cleanup fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(FileSystem, 'unlink').mockRejectedValue(new Error('EIO'));
  expect(await saveFile(file)).toBe('saved');
});

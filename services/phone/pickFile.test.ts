import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { cancellationError } from '../../test/native/documentPickerMock';
import {
  Dirs,
  files,
  FileSystem,
  listFiles,
} from '../../test/native/fileAccessMock';
import { pickFile } from './pickFile';

jest.mock('@react-native-documents/picker', () =>
  require('../../test/native/documentPickerMock'),
);
jest.mock('react-native-file-access', () =>
  require('../../test/native/fileAccessMock'),
);

const uri = 'content://documents/1';
const name = 'prices.csv';
const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

function mockSelection(size: number | null) {
  jest.mocked(pick).mockResolvedValue([
    {
      uri,
      name,
      size,
      error: null,
      type: 'text/csv',
      nativeType: 'text/csv',
      isVirtual: false,
      convertibleToMimeTypes: null,
      hasRequestedType: true,
    },
  ]);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  files.clear();
  files.set(uri, Buffer.from(bytes));
});

describe.each([
  ['a reported size', bytes.length],
  ['an unknown size', null],
])('with %s', (_description, size) => {
  beforeEach(() => mockSelection(size));

  test('returns every byte of a file at the limit', async () => {
    expect(await pickFile(bytes.length)).toEqual({
      status: 'picked',
      name,
      bytes,
    });
  });

  test('does not read a file above the limit', async () => {
    const readFile = jest.spyOn(FileSystem, 'readFile');
    expect(await pickFile(bytes.length - 1)).toEqual({
      status: 'tooLarge',
      name,
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('leaves no temporary file', async () => {
    await pickFile(bytes.length);
    expect(listFiles(Dirs.CacheDir)).toEqual([]);
  });

  test('cleans up and rejects when reading fails', async () => {
    jest.spyOn(FileSystem, 'readFile').mockRejectedValue(new Error('EIO'));
    await expect(pickFile(bytes.length)).rejects.toThrow('EIO');
    expect(listFiles(Dirs.CacheDir)).toEqual([]);
    expect(releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });
});

test('enforces the limit when the reported size is too small', async () => {
  mockSelection(0);
  expect(await pickFile(10)).toEqual({ status: 'tooLarge', name });
});

test('returns cancelled when the dialog is dismissed', async () => {
  jest.mocked(pick).mockRejectedValue(cancellationError);
  expect(await pickFile(10)).toEqual({ status: 'cancelled' });
});

test('rejects when the dialog fails to open', async () => {
  const error = Object.assign(new Error('No presenter'), {
    code: 'NULL_PRESENTER',
  });
  jest.mocked(pick).mockRejectedValue(error);
  await expect(pickFile(10)).rejects.toBe(error);
});

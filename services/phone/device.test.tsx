import { Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { phoneDevice } from './device';

jest.mock('@react-native-documents/picker', () =>
  require('../../test/native/documentPickerMock'),
);
jest.mock('react-native-file-access', () =>
  require('../../test/native/fileAccessMock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('./AndroidDatePicker', () => 'AndroidDatePicker');
jest.mock('./IosDatePicker', () => 'IosDatePicker');

test('deletes only its own temporary files at launch', async () => {
  jest.resetModules();
  const { files } = require('../../test/native/fileAccessMock');
  files.set('/cache/file-transfers/1-1/backup.json', Buffer.from('{}'));
  files.set('/cache/unrelated', Buffer.from(''));

  require('./device');
  await new Promise(resolve => setTimeout(resolve));

  expect([...files.keys()]).toEqual(['/cache/unrelated']);
});

test('hideSplash fades out the splash', () => {
  phoneDevice.hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('shareText passes the text to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await phoneDevice.shareText('Flour 25 kg');
  expect(share).toHaveBeenCalledWith({ message: 'Flour 25 kg' });
});

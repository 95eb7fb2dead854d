import { Platform } from 'react-native';
import type { Device } from '../device';
import AndroidDatePicker from './AndroidDatePicker';
import { hideSplash } from './hideSplash';
import IosDatePicker from './IosDatePicker';
import { keepScreenAwake } from './keepScreenAwake';
import { pickFile } from './pickFile';
import { saveFile } from './saveFile';
import { shareText } from './shareText';
import { deleteTemporaryFiles } from './temporaryFiles';

// Runs once per launch: a process killed during a file dialog leaves its temporary file.
deleteTemporaryFiles();

export const phoneDevice: Device = {
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  getCurrentTime: () => new Date(),
  hideSplash,
  keepScreenAwake,
  shareText,
  pickFile,
  saveFile,
};

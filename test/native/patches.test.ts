import { readProjectFile } from './projectFiles';

// The postinstall script applies patches/. These fail after `npm ci --ignore-scripts`.

test('WatermelonDB links with 16 KB page alignment', () => {
  expect(
    readProjectFile(
      'node_modules/@nozbe/watermelondb/native/android-jsi/src/main/cpp/CMakeLists.txt',
    ),
  ).toContain('-Wl,-z,max-page-size=16384');
});

test('the document picker truncates a file that it overwrites', () => {
  expect(
    readProjectFile(
      'node_modules/@react-native-documents/picker/android/src/main/java/com/reactnativedocumentpicker/FileOperations.kt',
    ),
  ).toContain('openOutputStream(targetUri, "wt")');
});

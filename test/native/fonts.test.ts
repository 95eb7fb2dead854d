import { readFileSync } from 'node:fs';
import { fontFamilies } from '../../theme/fonts';
import { readProjectFile, resolveProjectPath } from './projectFiles';

test('Android packages the assets directory', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    'main.assets.srcDir("../../assets")',
  );
});

describe.each(Object.values(fontFamilies))('%s', family => {
  test('has a font file that contains its own name', () => {
    // The name table, which holds the PostScript name, is encoded as UTF-16BE.
    const encodedName = Buffer.from(family, 'utf16le').swap16();
    const font = readFileSync(resolveProjectPath(`assets/fonts/${family}.ttf`));
    expect(font.includes(encodedName)).toBe(true);
  });

  test('is copied into the iOS app', () => {
    expect(readProjectFile('ios/Tarebook.xcodeproj/project.pbxproj')).toContain(
      `/* ${family}.ttf in Resources */,`,
    );
  });

  test('is registered in Info.plist', () => {
    expect(readProjectFile('ios/Tarebook/Info.plist')).toContain(
      `<string>${family}.ttf</string>`,
    );
  });
});

import sharp from 'sharp';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../theme/palette';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Tarebook/Images.xcassets';

const infoPlist = readProjectFile('ios/Tarebook/Info.plist');
const xcodeProject = readProjectFile('ios/Tarebook.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('ios/Tarebook/AppDelegate.swift');

test('Info.plist requests no permission', () => {
  expect(infoPlist).not.toContain('UsageDescription');
});

test('the Documents directory is excluded from backup at launch', () => {
  expect(appDelegate).toMatch(/-> Bool \{\s*excludeDocumentsFromBackup\(\)/);
  expect(appDelegate).toMatch(
    /\.documentDirectory.*isExcludedFromBackup = true/s,
  );
});

test("the Podfile uses WatermelonDB's build of simdjson", () => {
  expect(readProjectFile('ios/Podfile')).toContain(
    "pod 'simdjson', :path => '../node_modules/@nozbe/simdjson', :modular_headers => true",
  );
});

test('the app uses the scene life cycle', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
});

test('the launch screen and the splash use the same bundled storyboard', () => {
  expect(infoPlist).toMatch(
    /UILaunchStoryboardName<\/key>\s*<string>BootSplash</,
  );
  expect(appDelegate).toContain('initWithStoryboard("BootSplash"');
  expect(xcodeProject).toContain('/* BootSplash.storyboard in Resources */,');
});

test('the splash background equals the light and dark page colors', () => {
  const colorSet = readProjectFile(
    `${ASSET_CATALOG}/Page.colorset/Contents.json`,
  );
  const colors = findCaptures(colorSet, /"components"\s*:\s*(\{.*?\})/gs)
    .map(components => JSON.parse(components))
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replace(/0x/g, ''));
  expect(colors).toEqual([lightPalette.page, darkPalette.page]);
});

test('the icon is 1024 pixels square with no alpha channel', async () => {
  const iconPath = resolveProjectPath(
    `${ASSET_CATALOG}/AppIcon.appiconset/icon.png`,
  );
  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the version of both configurations equals the package version', () => {
  expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([
    version,
    version,
  ]);
});

import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../theme/palette';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const JSI_PROJECT = 'node_modules/@nozbe/watermelondb/native/android-jsi';
const PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"/g;
const REMOVED_PERMISSION =
  /<uses-permission[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g;

const manifest = readProjectFile(`${MAIN}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle');

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } | null } }
  >;
}

function listAutolinkedProjects(): string[] {
  const config: AutolinkingConfig = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {
        cwd: resolveProjectPath('.'),
        encoding: 'utf8',
      },
    ),
  );
  return Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
}

function readMainManifests(projectDirectory: string): string[] {
  const directory = resolveProjectPath(path.join(projectDirectory, 'src/main'));
  return readdirSync(directory)
    .filter(name => name.startsWith('AndroidManifest'))
    .map(name => readProjectFile(path.join(directory, name)));
}

describe('permissions', () => {
  test('the main manifest requests none', () => {
    expect(findCaptures(manifest, PERMISSION)).toEqual(
      findCaptures(manifest, REMOVED_PERMISSION),
    );
  });

  test('the main manifest removes every permission that a library declares', () => {
    const libraryPermissions = [
      ...listAutolinkedProjects(),
      JSI_PROJECT,
      'node_modules/react-native/ReactAndroid',
    ]
      .flatMap(readMainManifests)
      .flatMap(libraryManifest => findCaptures(libraryManifest, PERMISSION));

    expect(new Set(findCaptures(manifest, REMOVED_PERMISSION))).toEqual(
      new Set(libraryPermissions),
    );
  });

  test('a debug build can connect to Metro', () => {
    const debugManifest = readProjectFile(
      'android/app/src/debug/AndroidManifest.xml',
    );
    expect(findCaptures(debugManifest, PERMISSION)).toEqual([
      'android.permission.INTERNET',
    ]);
  });
});

describe('system backup', () => {
  test('is disabled in the manifest', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the database directory',
    section => {
      const rules = readProjectFile(
        `${MAIN}/res/xml/data_extraction_rules.xml`,
      );
      const [sectionRules] = findCaptures(
        rules,
        new RegExp(`<${section}>(.*)</${section}>`, 'gs'),
      );
      expect(sectionRules).toContain('<exclude domain="root" path="." />');
    },
  );
});

describe('the JSI database driver', () => {
  test('is built with the app', () => {
    expect(readProjectFile('android/settings.gradle')).toContain(JSI_PROJECT);
    expect(buildScript).toContain(
      'implementation project(":watermelondb-jsi")',
    );
  });

  test('is registered with React Native', () => {
    expect(
      readProjectFile(`${MAIN}/java/app/tarebook/MainApplication.kt`),
    ).toContain('add(WatermelonDBJSIPackage())');
  });
});

test('a release is signed only with the release key', () => {
  expect(findCaptures(buildScript, /signingConfig\b[ =]*(.*)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

test('the fragment factory and the splash are set before the activity is created', () => {
  expect(readProjectFile(`${MAIN}/java/app/tarebook/MainActivity.kt`)).toMatch(
    /RNScreensFragmentFactory\(\).*RNBootSplash\.init.*super\.onCreate/s,
  );
});

test('the app draws edge to edge', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the version equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])('the colors in %s equal the palette', (directory, palette) => {
  const colors = readProjectFile(`${MAIN}/res/${directory}/colors.xml`);
  expect(colors).toContain(`"page">${palette.page}<`);
  expect(colors).toContain(`"brand">${palette.brand}<`);
});

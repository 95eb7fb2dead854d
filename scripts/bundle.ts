/** Builds and checks both release bundles, with the flags of a Gradle release build. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleErrors, type BundleSummary } from './bundleChecks';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, file: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), file);
}

function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function bundleJavaScript(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(resolvePackageFile('hermes-compiler', `hermesc/${binary}`), [
    '-w',
    '-emit-binary',
    '-max-diagnostic-width=80',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function readSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source => path.relative(PROJECT_ROOT, source));
}

function buildRelease(platform: string): BundleSummary {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  return {
    sources: readSources(`${bundlePath}.map`),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

for (const platform of PLATFORMS) {
  const summary = buildRelease(platform);
  const megabytes = (summary.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${summary.sources.length} modules`,
  );
  for (const error of findBundleErrors(summary)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}

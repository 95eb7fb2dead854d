import path from 'node:path';

export const MAX_BYTECODE_BYTES = 5_500_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

export interface BundleSummary {
  /** Paths from the source map, relative to the project root. */
  sources: string[];
  bytecodeBytes: number;
}

function isDevelopmentSource(source: string): boolean {
  return (
    DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)) ||
    path.basename(source).includes('.test.')
  );
}

/** Returns one message for each reason that the bundle must not be released. */
export function findBundleErrors({
  sources,
  bytecodeBytes,
}: BundleSummary): string[] {
  const errors = sources
    .filter(isDevelopmentSource)
    .map(source => `Bundle contains the development file ${source}`);
  // If the path format of source maps changed, the filter above would match nothing.
  if (!sources.includes('index.js')) {
    errors.push('Source map does not list the entry point index.js');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `Bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  return errors;
}

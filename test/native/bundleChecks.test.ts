import path from 'node:path';
import {
  findBundleErrors,
  MAX_BYTECODE_BYTES,
} from '../../scripts/bundleChecks';

function checkSource(source: string) {
  return findBundleErrors({
    sources: ['index.js', path.normalize(source)],
    bytecodeBytes: MAX_BYTECODE_BYTES,
  });
}

test.each([
  'services/device.ts',
  'devices.ts',
  'node_modules/library/dev/index.js',
])('accepts %s', source => {
  expect(checkSource(source)).toEqual([]);
});

test.each([
  'dev/sample.ts',
  'test/repository.ts',
  'bench/run.ts',
  'domain/units.test.ts',
])('rejects %s', source => {
  expect(checkSource(source)).toEqual([
    expect.stringContaining(path.normalize(source)),
  ]);
});

test('rejects bytecode above the size limit', () => {
  expect(
    findBundleErrors({
      sources: ['index.js'],
      bytecodeBytes: MAX_BYTECODE_BYTES + 1,
    }),
  ).toEqual([expect.stringContaining('the limit is')]);
});

test('rejects a source map without the entry point', () => {
  expect(findBundleErrors({ sources: [], bytecodeBytes: 1 })).toEqual([
    expect.stringContaining('entry point'),
  ]);
});

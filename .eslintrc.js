/** Top-level directories, outermost first. Each may import only those after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'domain',
];

const unshippedCode = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'],
  message: 'Shipped code must not import development code.',
};
const implementations = {
  group: ['**/services/database/**', '**/services/phone/**'],
  message: 'Only entry points import service implementations.',
};
const frameworks = {
  group: ['react', 'react-*', '@react-*', '@nozbe/*'],
  message: 'domain/ is plain TypeScript.',
};
const barrels = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message:
    'Import from a subpath; Metro does not tree-shake the package index.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: barrels, patterns: [unshippedCode, ...patterns] },
      ],
    },
  };
}

function forbidOuterLayers(layer) {
  return {
    group: ['navigation', ...LAYERS.slice(0, LAYERS.indexOf(layer))].map(
      name => `**/../${name}/**`,
    ),
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'android/',
    'ios/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  env: { es2022: true },
  rules: { 'no-nested-ternary': 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['*.test.*'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    restrictImports(
      ['App.tsx', 'navigation/**', 'screens/**', 'theme/**'],
      [implementations],
    ),
    ...['components', 'hooks', 'contexts'].map(layer =>
      restrictImports(
        [`${layer}/**`],
        [implementations, forbidOuterLayers(layer)],
      ),
    ),
    restrictImports(['services/**'], [forbidOuterLayers('services')]),
    // The iOS date picker is presented in the kit's sheet.
    restrictImports(['services/phone/**'], [forbidOuterLayers('components')]),
    restrictImports(['domain/**'], [frameworks, forbidOuterLayers('domain')]),
  ],
};

import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath(`../node_modules/.vite/${mode}`),
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: {
    postcss: { plugins: [tailwindcss(resolvePath('../tailwind.config.ts'))] },
  },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: resolvePath('../build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
}));

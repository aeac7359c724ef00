import path from 'node:path';
import type {InlineConfig} from 'vite';

// The `.web.*` extensions select the libraries' own browser files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// react-native-gifted-charts references this native module on a path that the browser never takes.
const EXTERNAL_MODULES = ['react-native-linear-gradient'];

/** Serves dev/browser on loopback and proxies `/api` to `apiUrl`. */
export const createViteConfig = (apiUrl?: string): InlineConfig => ({
  configFile: false,
  envDir: false,
  logLevel: 'error',
  root: path.join(__dirname, 'browser'),
  define: {global: 'globalThis', __DEV__: 'true'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      external: EXTERNAL_MODULES,
    },
  },
  build: {minify: false, rolldownOptions: {external: EXTERNAL_MODULES}},
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {target: apiUrl, rewrite: url => url.replace(/^\/api/, '')},
    },
  },
});

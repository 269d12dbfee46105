import babel from '@rolldown/plugin-babel';
import {defineConfig} from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const webFirstExtensions = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];

export default defineConfig(({command}) => ({
  root: 'dev/preview',
  cacheDir: '../../build/vite',
  clearScreen: false,
  plugins: [
    babel({
      include: /\/src\/.*\.tsx?$/,
      plugins: ['react-native-worklets/plugin'],
    }),
  ],
  define: {global: 'globalThis', __DEV__: command === 'serve'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: webFirstExtensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions: webFirstExtensions}}},
  server: {host: '127.0.0.1', strictPort: true},
  preview: {host: '127.0.0.1', strictPort: true},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
  },
}));

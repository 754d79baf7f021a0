// Builds the browser preview: the phone's screens through react-native-web.
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  base: './',
  logLevel: 'warn',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  build: {
    outDir: path.join(import.meta.dirname, '../../dist/preview'),
    emptyOutDir: true,
    license: { fileName: 'LICENCES.md' },
    chunkSizeWarningLimit: 3000,
  },
});

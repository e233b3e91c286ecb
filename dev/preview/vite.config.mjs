import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

const here = file => path.resolve('dev/preview', file);

// A twin is named after the native package it stands in for, with "+" for "/".
const twins = readdirSync(here('twins')).map(file => ({
  find: new RegExp(`^${path.parse(file).name.replace('+', '/')}$`),
  replacement: here(`twins/${file}`),
}));

export default defineConfig({
  plugins: [
    svgr({ include: '**/*.svg' }),
    rnw(),
    // The aliases of a later plugin win, and rnw has one for react-native.
    { name: 'twins', config: () => ({ resolve: { alias: twins } }) },
  ],
  logLevel: 'error',
  cacheDir: here('../../.cache/vite'),
  build: {
    outDir: here('../../.cache/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { input: [here('index.html'), here('app.html')] },
  },
});

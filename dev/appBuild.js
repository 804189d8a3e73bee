import { fileURLToPath } from 'node:url';
import esbuild from 'esbuild';

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js'];

const inBrowserFolder = name =>
  fileURLToPath(new URL(`browser/${name}`, import.meta.url));

/** An esbuild context that builds the app for a browser, in memory. */
export const prepareAppBuild = () =>
  esbuild.context({
    entryPoints: ['index.html', 'main.jsx'].map(inBrowserFolder),
    outdir: inBrowserFolder('build'),
    write: false,
    bundle: true,
    format: 'esm',
    jsx: 'automatic',
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    // A library's CommonJS build would hide its default export from our modules.
    mainFields: ['browser', 'module', 'main'],
    // Libraries ship `.web` twins of their files, and JSX in `.js` files.
    resolveExtensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    loader: {
      '.js': 'jsx',
      '.html': 'copy',
      '.png': 'dataurl',
      '.ttf': 'file',
    },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
    },
  });

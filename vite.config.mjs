import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, transformWithOxc} from 'vite';

const ROOT_DIRECTORY = import.meta.dirname;
const PORT = Number(process.env.PORT ?? 5173);

// `.web.js` selects the libraries' own browser builds. Deckle has no such file.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];

const JSX_FILE_PATTERNS = {
  include: /\.js$/,
  exclude:
    /node_modules\/(?!react-native-(actions-sheet|gesture-handler|reanimated)\/)/,
};
const WORKLET_SOURCE_PATTERN =
  /from ['"]react-native-(reanimated|gesture-handler|worklets)['"]/;

async function compileWorklets(code, filename) {
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    plugins: ['react-native-worklets/plugin'],
    retainLines: true,
  });
  return result.code;
}

// Does what Metro's Babel configuration does: JSX in .js files, and worklets.
const reactNativeSyntaxPlugin = {
  name: 'react-native-syntax',
  enforce: 'pre',
  transform: {
    filter: {id: JSX_FILE_PATTERNS},
    async handler(code, id) {
      const source = WORKLET_SOURCE_PATTERN.test(code)
        ? await compileWorklets(code, id)
        : code;
      return transformWithOxc(source, id, {
        lang: 'jsx',
        jsx: {runtime: 'automatic'},
      });
    },
  },
};

export default defineConfig(({mode}) => ({
  root: path.join(ROOT_DIRECTORY, 'dev/preview'),
  plugins: [reactNativeSyntaxPlugin],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      plugins: [reactNativeSyntaxPlugin],
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
  server: {port: PORT},
  preview: {port: PORT},
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    // The libraries' 'use client' directives mean nothing in this build.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
}));

/** Builds the app's own screens for a browser. Only native modules are replaced. */
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const NATIVE_TWINS = {
  '@react-native-community/netinfo': 'netInfo.ts',
  'react-native': 'reactNative.tsx',
  'react-native-device-info': 'deviceInfo.ts',
  'react-native-keychain': 'keychain.ts',
  'react-native-permissions': 'permissions.ts',
};

/** These two are published as Flow and JSX source. */
const compileFlow: Plugin = {
  name: 'compile-flow',
  enforce: 'pre',
  transform: async (code, filename) => {
    if (!/node_modules\/react-native-(ble-plx|vector-icons)\/.*\.js$/.test(filename)) {
      return null;
    }
    const compiled = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      presets: [
        [
          'module:@react-native/babel-preset',
          { disableImportExportTransform: true, enableBabelRuntime: false },
        ],
      ],
    });
    return compiled?.code;
  },
};

export default defineConfig({
  plugins: [compileFlow],
  define: {
    global: 'globalThis',
    __DEV__: 'globalThis.previewIsDevelopment',
    'process.env.SMART_COMPANION_URL': 'globalThis.previewServerUrl',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: Object.entries(NATIVE_TWINS).map(([name, twin]) => ({
      find: new RegExp(`^${name}$`),
      replacement: here(`native/${twin}`),
    })),
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  build: {
    outDir: here('../dist/preview'),
    emptyOutDir: true,
    rolldownOptions: { input: [here('index.html'), here('app.html')] },
  },
});

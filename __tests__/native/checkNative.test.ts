import path from 'node:path';
import { ROOT } from './projectFiles';

const { autolinkingProblems, nativeLibraries } = require('../../scripts/native/autolinking');
const { bundleProblems } = require('../../scripts/native/bundle-rules');

const holding = (file: string) => ({ bytes: 1, modules: ['__prelude__', path.join(ROOT, file)] });

describe('a phone bundle', () => {
  test.each([
    'standin/robot.ts',
    'preview/debugBuild/bleModule.ts',
    'server/app.ts',
    'src/platform/signIn.web.ts',
  ])('may not hold %s', file => {
    expect(bundleProblems('ios', holding(file))).toEqual([`The ios bundle holds ${file}.`]);
  });

  test.each([
    'protocol/framing.ts',
    'src/api/server/address.ts',
    'node_modules/library/server/index.js',
    'node_modules/library/index.web.js',
  ])('may hold %s', file => {
    expect(bundleProblems('ios', holding(file))).toEqual([]);
  });

  test('may be 3.5 MB and no more', () => {
    expect(bundleProblems('android', { bytes: 3_500_000, modules: [] })).toEqual([]);
    expect(bundleProblems('android', { bytes: 3_500_001, modules: [] })).toEqual([
      'The android bytecode is 3500001 bytes, over the limit of 3.50 MB.',
    ]);
  });
});

describe('autolinking', () => {
  test('a native library that is left out is named', () => {
    const linked = nativeLibraries('ios')
      .filter((name: string) => name !== 'react-native-ble-plx')
      .map((name: string) => [name, { platforms: { ios: {} } }]);
    const config = { project: { ios: {} }, dependencies: Object.fromEntries(linked) };
    expect(autolinkingProblems('ios', config)).toEqual([
      'react-native-ble-plx is not linked on ios.',
    ]);
  });
});

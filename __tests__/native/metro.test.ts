import path from 'node:path';
import { parseSync, transformFileSync, traverse } from '@babel/core';
import * as valibot from 'valibot';
import { ROOT } from './projectFiles';

const { resolveRequest } = require('../../scripts/metro/replacements');
const { usedValibotExports, valibotNamesIn } = require('../../scripts/metro/valibot-exports');
const { devPlan } = require('../../scripts/native/dev-plan');

describe("the file that gives ble-plx its native module, with Metro's environment from", () => {
  const REAL = 'node_modules/react-native-ble-plx/src/BleModule.js';
  const STAND_IN = 'preview/debugBuild/bleModule.ts';
  const metroEnv = (...options: string[]) =>
    devPlan('ios', [], {}, options).commands.find(({ name }) => name === 'metro').env;

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['npm run dev', metroEnv(), true, STAND_IN],
    ['npm run dev, in a release bundle', metroEnv(), false, REAL],
    ['npm run dev -- --real-bluetooth', metroEnv('--real-bluetooth'), true, REAL],
    ['npm start', {}, true, REAL],
  ])('%s', (_command, env, dev, expected) => {
    jest.replaceProperty(process, 'env', env);
    const context = {
      dev,
      resolveRequest: () => ({ type: 'sourceFile', filePath: path.join(ROOT, REAL) }),
    };
    expect(resolveRequest(context, './BleModule', 'ios').filePath).toBe(path.join(ROOT, expected));
  });
});

describe("valibot's exports", () => {
  test.each([
    ["import * as v from 'valibot'; v.pipe(v.string());", ['pipe', 'string']],
    ["import * as x from 'valibot'; const v = {}; v.string(); x.null();", ['null']],
    ["import { number as count } from 'valibot';", ['number']],
    ["export { boolean as flag } from 'valibot';", ['boolean']],
    ["import * as v from 'valibot'; type Input = v.InferInput<never>;", []],
    ["import * as v from 'elsewhere'; v.string();", []],
  ])('%s uses %j', (source, names) => {
    expect(valibotNamesIn(source, 'schema.ts')).toEqual(names);
  });

  test.each([
    "import * as v from 'valibot'; v[kind]();",
    "import * as v from 'valibot'; const { string } = v;",
    "export * from 'valibot';",
  ])('%s stops the build, since its names cannot be known', source => {
    expect(() => valibotNamesIn(source, 'schema.ts')).toThrow('schema.ts: use valibot');
  });

  test('a release keeps those that the app uses, with everything that they call', () => {
    const file = path.join(ROOT, 'node_modules/valibot/dist/index.mjs');
    const compile = (envName: string) => {
      const { code } = transformFileSync(file, { cwd: ROOT, envName });
      let globals;
      traverse(parseSync(code, { configFile: false }), {
        Program({ scope }) {
          globals = Object.keys(scope.globals);
        },
      });
      return { code, globals };
    };
    const [whole, trimmed] = [compile('development'), compile('production')];
    const exported = new Set(trimmed.code.match(/(?<=exports\.)\w+/g));

    expect([...exported].sort()).toEqual(usedValibotExports().filter(name => name in valibot));
    // A helper that was wrongly removed would show as a new global.
    expect(whole.globals).toEqual(expect.arrayContaining(trimmed.globals));
  });
});

// The stub phone must fail on what a real one would. check:native runs the app's own bundles on it.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { runBundle } = require('../../scripts/native/bundle');

const folder = mkdtempSync(path.join(tmpdir(), 'stub-phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  ['new TextDecoder()', 'TextDecoder is not defined'],
  ['new Intl.PluralRules()', 'PluralRules is not a constructor'],
  ['[2, 1].toSorted()', 'toSorted is not a function'],
  ['Buffer.from("")', 'Buffer is not defined'],
  ['setTimeout(() => { throw new Error("in a timer"); })', 'Error: in a timer'],
  ['Promise.reject(new Error("unhandled"))', 'Error: unhandled'],
  ['RN$handleException(new Error("in a render"))', 'Error: in a render'],
  ['nativeLoggingHook("console.error", 3)', 'The app logged an error: console.error'],
  ['nativeModuleProxy.Camera.open()', "reading 'open'"],
  ['nativeModuleProxy.WebSocketModule.connect("wss://other.invalid/")', 'not its backend'],
])('a bundle that does %s fails', (code, message) => {
  const bundle = path.join(folder, 'bundle.js');
  writeFileSync(
    bundle,
    `__rctDeviceEventEmitter = { emit() {} }; RN$AppRegistry = { runApplication() { ${code} } };`,
  );
  expect(() => runBundle('release', 'ios', bundle)).toThrow(message);
});

// A bare JavaScript context with the globals of React Native 0.84's Hermes. The engine is still V8.
import vm from 'node:vm';

const words = (text: string) => text.trim().split(/\s+/);

// From lib/VM/JSLib and PredefinedStrings.def on Hermes's 250829098.0.0-stable branch.
const GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int8Array Int16Array Int32Array Intl JSON Map
  Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TypeError URIError Uint8Array Uint8ClampedArray Uint16Array Uint32Array WeakMap WeakRef
  WeakSet decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite
  isNaN parseFloat parseInt undefined unescape
`);
const INTL = words('Collator DateTimeFormat NumberFormat getCanonicalLocales');
const ABSENT_METHODS = words(`
  Array.fromAsync Array.prototype.toSorted ArrayBuffer.prototype.resize Promise.try
  Promise.withResolvers Set.prototype.difference Set.prototype.intersection Set.prototype.union
`);

function keepOnly(object: object, names: string[]) {
  Object.getOwnPropertyNames(object)
    .filter(name => !names.includes(name))
    .forEach(name => delete object[name]);
}

export function hermesContext() {
  const context = vm.createContext();
  const run = (code: string, filename?: string) => vm.runInContext(code, context, { filename });
  const global = run('globalThis');
  keepOnly(global, GLOBALS);
  keepOnly(global.Intl, INTL);
  ABSENT_METHODS.forEach(method => run(`delete ${method}`));

  Object.assign(global, {
    HermesInternal: { hasPromise: () => true },
    TextEncoder: class {
      encode = (text = '') => global.Uint8Array.from(Buffer.from(text));
    },
    atob,
    btoa,
    // React Native's runtime adds these. Its timers are numbers.
    setTimeout: (work, ms, ...args) => Number(setTimeout(work, ms, ...args)),
    setInterval: (work, ms, ...args) => Number(setInterval(work, ms, ...args)),
    requestAnimationFrame: work => Number(setTimeout(() => work(performance.now()), 16)),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    nativePerformanceNow: () => performance.now(),
    RN$Bridgeless: true,
  });
  return { global, run };
}

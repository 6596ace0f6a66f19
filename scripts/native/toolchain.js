// Finds out what this computer lacks for building and running the app.
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

// What Gradle 9.0 runs on. It compiles with JDK 17, which it fetches if the machine has none.
const OLDEST_JDK = 17;
const NEWEST_JDK = 24;

/** What the command printed, or null if it is absent or failed. */
function probe(command, args, env) {
  const { status, stdout, stderr } = spawnSync(command, args, { env, encoding: 'utf8' });
  return status === 0 ? stdout + stderr : null;
}

const androidSdk = env => env.ANDROID_HOME || env.ANDROID_SDK_ROOT;

const adbPath = env => path.join(androidSdk(env), 'platform-tools', 'adb');

function missingForAndroid(env) {
  const problems = [];
  // Gradle prefers JAVA_HOME to the PATH. Only a JDK has javac.
  const javac = env.JAVA_HOME ? path.join(env.JAVA_HOME, 'bin', 'javac') : 'javac';
  const jdk = Number(probe(javac, ['-version'], env)?.match(/javac (\d+)/)?.[1] ?? 0);
  if (jdk < OLDEST_JDK || jdk > NEWEST_JDK) {
    problems.push(
      `Gradle needs JDK ${OLDEST_JDK} to ${NEWEST_JDK}. Install one and set JAVA_HOME.`,
    );
  }
  const sdk = androidSdk(env);
  if (!sdk) {
    problems.push('The Android SDK is missing. Install Android Studio and set ANDROID_HOME.');
  } else if (!fs.existsSync(path.join(sdk, 'platform-tools'))) {
    problems.push(`${sdk} holds no platform-tools. Check ANDROID_HOME, or install them.`);
  }
  return problems;
}

function missingForIos(env, os) {
  if (os !== 'darwin') {
    return ['iOS builds need a Mac with Xcode.'];
  }
  const problems = [];
  // Every Mac has an xcodebuild command, which fails until Xcode itself is selected.
  if (probe('xcodebuild', ['-version'], env) === null) {
    problems.push('Xcode is missing. Install it and select it with xcode-select.');
  }
  if (probe('bundle', ['--version'], env) === null) {
    problems.push('Bundler is missing. Install Ruby, then run: gem install bundler');
  }
  return problems;
}

function missingTools(platform, env, os) {
  return platform === 'android' ? missingForAndroid(env) : missingForIos(env, os);
}

/** Serials of the phones and emulators that are ready: not offline, not waiting for consent. */
function androidDevices(env) {
  const listing = probe(adbPath(env), ['devices'], env) ?? '';
  return [...listing.matchAll(/^(.+)\tdevice\r?$/gm)].map(match => match[1]);
}

async function isPortInUse(port) {
  const socket = net.connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

module.exports = { adbPath, androidDevices, isPortInUse, missingTools };

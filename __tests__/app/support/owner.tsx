/** What an owner does, through the screens. */
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native/pure';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../../App';
import { APP_REDIRECT_URL } from '../../../protocol/http';
import { hashText, randomHex } from '../../../protocol/keys';
import { pairPhone } from './pairedPhone';
import { providerLogin } from './providerLogin';
import { elapse, eventually } from './time';
import { allVisible, visible } from './visible';
import { world } from './world';

export { screen };

export function launch(wrapper) {
  render(<App notifications={world.phone.notifications} />, { wrapper });
}

export async function quit() {
  cleanup();
  await elapse(100);
}

export async function relaunch() {
  await quit();
  launch();
}

/** The instance that events are fired on, once `visible` has found it. */
const instance = testId => screen.getByTestId(testId);

const textOf = node =>
  typeof node === 'string' ? node : (node.children ?? []).map(textOf).join('');

export const textIn = testId => textOf(visible(testId));
export const shows = testId => allVisible(testId).length > 0;
export const stateOf = testId => visible(testId).props.accessibilityState;
export const typedIn = testId => visible(testId).props.value;
export const sliderValue = testId => visible(testId).props['aria-valuenow'];

export const expectShown = (testId, text = '') =>
  eventually(() => expect(textIn(testId)).toMatch(text));
export const expectGone = testId => eventually(() => expect(shows(testId)).toBe(false));
export const expectChecked = testId => eventually(() => expect(stateOf(testId).checked).toBe(true));
export const expectSlider = (testId, value) =>
  eventually(() => expect(sliderValue(testId)).toBe(value));

/** Waits for each control to be there and enabled. */
export async function tap(...testIds) {
  for (const testId of testIds) {
    // Asks the control itself, which takes touches an effect later than it looks enabled.
    await eventually(() => expect(visible(testId).props.onStartShouldSetResponder()).toBe(true));
    fireEvent.press(instance(testId));
  }
}

export async function type(testId, text) {
  await expectShown(testId);
  fireEvent.changeText(instance(testId), text);
}

/** Moves a finger through these shares of a slider's track, and lifts it at the last. */
export function slide(testId, ...shares) {
  fireEvent(instance(testId), 'layout', { nativeEvent: { layout: { width: 126 } } });
  const points = shares.map(share => ({ x: 13 + 100 * share }));
  gesture(`${testId}-${points.length > 1 ? 'drag' : 'tap'}`, points);
}

export function gesture(id, points) {
  const events = [
    { state: State.BEGAN, ...points[0] },
    ...points.map(point => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...points.at(-1) },
  ];
  act(() => fireGestureHandler(getByGestureTestId(id), events));
}

export async function signIn(account) {
  world.phone.account = account;
  await tap('welcome-sign-in', 'sign-in-provider');
}

export async function start(account = 'owner') {
  launch();
  await signIn(account);
  await expectShown('add-device');
}

export async function pressRow(testId, text) {
  const row = await eventually(() => {
    const found = screen
      .queryAllByTestId(testId)
      .find(node => within(node).queryByText(text, { exact: false }));
    expect(found).toBeDefined();
    return found;
  });
  fireEvent.press(row);
}

export const chooseRobot = robot => pressRow('scan-result', robot.memory.serial.slice(-4));

export async function joinWifi(password = 'open-sesame', ssid = 'Garage') {
  await type('wifi-ssid', ssid);
  await type('wifi-password', password);
  await tap('wifi-join');
}

export async function finishSetup(name = 'Sunny') {
  await type('device-name', name);
  await tap('device-name-save');
  await expectShown('home-name', name.trim());
}

export const expectBluetooth = robot =>
  eventually(async () => {
    expect([...robot.sessions].map(session => session.role)).toEqual(['owner']);
    await elapse(20);
  });

/** Opens Add device and goes as far as the Wi-Fi step. */
export async function reachWifiStep(controls) {
  const robot = await world.newRobot(controls);
  await tap('add-device');
  await chooseRobot(robot);
  await expectShown('wifi-ssid');
  return robot;
}

export async function addRobot(name, controls) {
  const robot = await reachWifiStep(controls);
  await joinWifi();
  await finishSetup(name);
  await expectShown('home-link', 'Wi-Fi');
  await expectBluetooth(robot);
  return robot;
}

/** Launches the app with a robot called Sunny, and opens one of Home's tiles if one is named. */
export async function startWithRobot(tile, controls) {
  const robot = await pairPhone('Sunny', controls);
  launch();
  await expectShown('home-link', 'Wi-Fi');
  await expectBluetooth(robot);
  if (tile) {
    await tap(`tile-${tile}`);
  }
  return robot;
}

/** Calls the backend as the current phone's account, as another of its phones would. */
export function otherPhone() {
  return callerWith(JSON.parse([...world.phone.keychain.values()][0].password).token);
}

/** Signs another account in without the app, and calls the backend as that account. */
export async function signInElsewhere(account) {
  const nonce = randomHex(16);
  const { idToken } = await providerLogin(account, {
    issuer: process.env.TEST_ISSUER,
    redirectUrl: APP_REDIRECT_URL,
    clientId: 'smart-companion',
    scopes: ['openid'],
    parameters: { nonce: hashText(nonce) },
  });
  return callerWith((await callerWith('')('POST', '/session', { idToken, nonce })).token);
}

function callerWith(token) {
  return async (method, path, payload) => {
    const reply = await world.backend.server.inject({
      method,
      path,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
    return reply.body ? reply.json() : reply.statusCode;
  };
}

export const expectDisabled = (testId, disabled = true) =>
  eventually(() => expect(!!stateOf(testId).disabled).toBe(disabled));

/** Reads every toast in the queue, newest first, dismissing each. */
export async function readToasts() {
  const texts = [];
  while (shows('toast')) {
    const text = textIn('toast');
    // Without the icons, which are characters of a font.
    texts.push(text.replace(/[\ue000-\uf8ff]/g, ''));
    await tap('toast-dismiss');
    await eventually(() => expect(shows('toast') && textIn('toast')).not.toBe(text));
  }
  return texts;
}

/** Sets a robot up with no Wi-Fi at all. */
export async function addRobotWithoutWifi(name, controls) {
  const robot = await reachWifiStep(controls);
  await tap('wifi-skip');
  await finishSetup(name);
  await expectShown('home-link', 'Bluetooth');
  return robot;
}

/** Quits the app, and signs the same account in on a new phone. */
export async function switchToNewPhone() {
  await quit();
  world.newPhone().permission = 'granted';
  await start();
}

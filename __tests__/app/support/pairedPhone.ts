/**
 * Gives the phone a sign-in and a robot through the app's own logic, with no screens drawn. Drawing
 * them would be most of every test's time, and the tests of pairing do that.
 */
import { AppController } from '../../../src/account/AppController';
import { phoneLocale } from '../../../src/i18n';
import { elapse, eventually } from './time';
import { world } from './world';

const until = read =>
  eventually(() => {
    expect(read()).toBeTruthy();
    return read();
  });

export async function pairPhone(name, controls) {
  const robot = await world.newRobot(controls);
  const app = new AppController(world.phone.notifications);
  await app.launch();
  world.phone.account = 'owner';
  app.signIn(app.preferences.serverUrl);
  const account = await until(() => app.account);
  const { setup, sessions, edits, backend } = account;
  account.start();
  await until(() => backend.status.value === 'up');

  setup.openPairing({ phoneLocale });
  const { state } = setup.pairing;
  const suffix = robot.memory.serial.slice(-4);
  const seen = await until(() => state.value.scanResults.find(one => one.name.endsWith(suffix)));
  setup.pairing.choose(seen.peripheralId);
  await until(() => state.value.step === 'wifi');
  setup.joinWifi(null, { ssid: 'Garage', password: 'open-sesame' });
  const session = await until(() => sessions.find(state.value.deviceId));
  edits.rename(session.device.value, name);
  setup.closePairing();
  await until(() => session.device.value.name === name && session.connection.value);
  await until(() => session.capabilities.progress.value === null);

  app.shutDown();
  await elapse(100);
  return robot;
}

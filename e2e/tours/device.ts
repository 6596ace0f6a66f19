/** Device and Settings: updates, unbinding and deleting the account. */
import type { Tour } from './types';

export const device: Tour = async (phone, account, at) => {
  const { demo, page } = phone;
  await page.route('**/api/provider', async route => {
    const provider = await (await route.fetch()).json();
    await route.fulfill({ json: { ...provider, privacyPolicyUrl: 'https://example.com/privacy' } });
  });
  await phone.signIn(account);
  const serial = await phone.addRobot('Sunny', { failUpdate: true });
  await phone.tap('tile-device');
  await at('update-available', 'firmware-update');
  await phone.tap('firmware-update');
  await phone.get('firmware-progress').getByRole('alert').waitFor();
  await at('update-failed', 'firmware-update');
  await demo.adjust(serial, { failUpdate: false, downloadMs: 20_000 });
  await phone.tap('firmware-update');
  await phone.sees('firmware-progress', /[1-9]\d*%/);
  await demo.adjust(serial, { wifiUp: false });
  await at('update-in-tunnel', 'firmware-progress', /%./);
  await demo.adjust(serial, { wifiUp: true, downloadMs: 100, bleInRange: false });
  await at('update-done', 'firmware-version', '1.1.0');
  await phone.tap('wifi-change');
  await at('wifi-out-of-range', 'wifi-needs-bluetooth');
  await phone.goBack();

  await phone.changeSettings({ networkOn: false });
  await phone.tap('unbind', 'unbind-confirm');
  await at('unbind-waiting', 'waiting-for-network');
  const mend = await phone.breakRequests('/devices/*');
  await phone.changeSettings({ networkOn: true });
  await at('unbind-finding-out', 'finding-out');
  await mend();
  await at('unbound', 'home-empty');

  const away = await phone.addRobot('Bolt');
  await demo.adjust(away, { powered: false });
  await phone.dismissToasts();
  await phone.tap('tab-settings');
  await phone.get('privacy-policy').scrollIntoViewIfNeeded();
  await at('privacy-link');
  await phone.get('support-message').fill('It hums.');
  await phone.get('support-contact').fill('owner@example.com');
  await phone.tap('support-send');
  await phone.seesInView('support-sent');
  await at('support-sent');
  await phone.tap('delete-account');
  await at('delete-account', 'delete-account-confirm');
  const mendDeletion = await phone.breakRequests('/account');
  await phone.tap('delete-account-confirm');
  await at('delete-finding-out', 'finding-out');
  await phone.tap('dialog-close');
  await at('delete-pinned', 'toast', /delete|注销/);
  await mendDeletion();
  await at('account-deleted', 'welcome-sign-in');
};

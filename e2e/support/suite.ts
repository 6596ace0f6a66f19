/** One demo and one browser for a test file, and fresh phones for each test. */
import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import type { Browser } from 'playwright-core';
import { launchChromium } from './browser';
import { Demo } from './demo';
import { Phone, type PhoneOptions } from './Phone';

export const demo = new Demo();
let browser: Browser;
let accounts = 0;
const phones: Phone[] = [];

before(async () => {
  [browser] = await Promise.all([launchChromium(), demo.start()]);
});

afterEach(async () => {
  const used = phones.splice(0);
  await Promise.all(used.map(phone => phone.page.context().close()));
  assert.deepEqual(
    used.flatMap(phone => phone.errors),
    [],
  );
});

after(async () => {
  await browser.close();
  await demo.remove();
});

export async function newPhone(options?: PhoneOptions): Promise<Phone> {
  const phone = await Phone.open(browser, demo, options);
  phones.push(phone);
  return phone;
}

export async function newOwner(options?: PhoneOptions): Promise<Phone> {
  const phone = await newPhone(options);
  await phone.signIn(`owner-${++accounts}`);
  return phone;
}

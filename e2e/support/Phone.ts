/** One browser profile with the app open, and the steps that an owner takes in it. */
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { PhoneSettings } from '../../preview/phoneSettings';
import { serialSuffix } from '../../protocol/bluetooth';
import type { Controls } from '../../standin/robot/controls';
import type { Demo } from './demo';

export type PhoneOptions = BrowserContextOptions & { settings?: Partial<PhoneSettings> };

const SETTINGS_KEY = 'preview-phone';

export class Phone {
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly demo: Demo,
  ) {
    page.setDefaultTimeout(30_000);
    page.on('pageerror', error => this.errors.push(error));
  }

  static async open(
    browser: Browser,
    demo: Demo,
    { settings = {}, ...options }: PhoneOptions = {},
  ): Promise<Phone> {
    const localStorage = [{ name: SETTINGS_KEY, value: JSON.stringify(settings) }];
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      storageState: { cookies: [], origins: [{ origin: demo.url, localStorage }] },
      ...options,
    });
    const phone = new Phone(await context.newPage(), demo);
    await phone.page.goto(`${demo.url}/app`);
    return phone;
  }

  get(testId: string): Locator {
    return this.page.getByTestId(testId);
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) {
      await this.get(testId).click();
    }
  }

  sees(testId: string, hasText?: string | RegExp): Promise<void> {
    return this.get(testId).filter({ hasText }).first().waitFor();
  }

  seesChecked(testId: string): Promise<void> {
    return this.get(testId).and(this.page.locator('[aria-checked=true]')).waitFor();
  }

  /** Taps a slider's track, `share` of the way along. */
  async slide(testId: string, share: number): Promise<void> {
    const { width = 0 } = (await this.get(testId).boundingBox()) ?? {};
    await this.get(testId).click({ position: { x: 13 + (width - 26) * share, y: 22 } });
  }

  /** Changes the phone's own switches while the app runs. */
  async changeSettings(change: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(`{
      const key = '${SETTINGS_KEY}';
      const settings = { ...JSON.parse(localStorage.getItem(key)), ...${JSON.stringify(change)} };
      localStorage.setItem(key, JSON.stringify(settings));
      dispatchEvent(new StorageEvent('storage', { key }));
    }`);
  }

  /** Fails the requests to a path under `/api` as a broken link would. Returns how to stop. */
  async breakRequests(path: string): Promise<() => Promise<void>> {
    await this.page.route(`**/api${path}`, route => route.abort());
    return () => this.page.unroute(`**/api${path}`);
  }

  /** Waits until the element is on top at both its upper and its lower edge. */
  async seesInView(testId: string): Promise<void> {
    await this.page
      .waitForFunction(`[...document.querySelectorAll('[data-testid="${testId}"]')].some(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [y + 2, y + height - 2].every(at => element.contains(document.elementFromPoint(x + width / 2, at)));
    })`);
  }

  /** Leaves the screen in front. Those under it keep their Back buttons. */
  goBack(): Promise<void> {
    return this.get('back').last().click();
  }

  /** Presses from inside the page, since a toast may also go by itself at any moment. */
  async dismissToasts(): Promise<void> {
    await this.page.waitForFunction(`(() => {
      const button = document.querySelector('[data-testid=toast-dismiss]');
      button?.click();
      return !button;
    })()`);
  }

  switchTo(name: string): Promise<void> {
    return this.get('robot-choice').filter({ hasText: name }).click();
  }

  async signIn(account: string): Promise<void> {
    await this.tap('welcome-sign-in', 'sign-in-provider');
    await this.answerProvider(account);
  }

  async answerProvider(account: string): Promise<void> {
    await this.page.fill('input[name=account]', account);
    await this.page.click('button[type=submit]');
    await this.sees('add-device');
  }

  chooseRobot(serial: string): Promise<void> {
    return this.get('scan-result')
      .filter({ hasText: serialSuffix(serial) })
      .click();
  }

  async joinWifi(password: string = 'open-sesame', ssid: string = 'Garage'): Promise<void> {
    await this.get('wifi-ssid').fill(ssid);
    await this.get('wifi-password').fill(password);
    await this.tap('wifi-join');
  }

  async finishSetup(name: string): Promise<void> {
    await this.get('device-name').fill(name);
    await this.tap('device-name-save');
    await this.sees('home-name', name);
  }

  /** Makes a new stand-in robot, adds it, and returns its serial. */
  async addRobot(name: string, controls: Partial<Controls> = {}): Promise<string> {
    const { serial } = await this.demo.newRobot(controls);
    await this.tap('add-device');
    await this.chooseRobot(serial);
    await this.joinWifi();
    await this.finishSetup(name);
    return serial;
  }
}

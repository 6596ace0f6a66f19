/**
 * Makes the README's pictures from the real preview. With `--all`, it pictures every state of
 * every tour in every variant, or only of the tours and variants that are named after it.
 */
import { mkdirSync } from 'node:fs';
import type { Browser } from 'playwright-core';
import { launchChromium } from './support/browser';
import { Demo } from './support/demo';
import { Phone, type PhoneOptions } from './support/Phone';
import { takeTour, TOURS, type TourName } from './tours';

const SMALL = { width: 320, height: 568 };

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-light': { viewport: SMALL },
  'small-dark': { viewport: SMALL, colorScheme: 'dark' },
  'chinese-light': { locale: 'zh-CN' },
  'chinese-dark': { locale: 'zh-CN', colorScheme: 'dark' },
  'large-text': { viewport: SMALL, settings: { largeText: true } },
} satisfies Record<string, PhoneOptions>;

const IN_README = { light: ['home', 'conversation'], dark: ['rollback', 'faces'] };

/** `pathOf` names the file for a state, or gives null to leave it out. */
async function pictureTour(
  browser: Browser,
  tour: TourName,
  options: PhoneOptions,
  pathOf: (state: string) => string | null,
): Promise<void> {
  const demo = await new Demo().start();
  try {
    const phone = await Phone.open(browser, demo, { ...options, reducedMotion: 'reduce' });
    await takeTour(tour, phone, 'demo', async state => {
      const path = pathOf(state);
      if (path) {
        // A result is scrolled into view a frame after it shows.
        await phone.page.waitForTimeout(100);
        await phone.page.screenshot({ path });
      }
    });
    await phone.page.context().close();
  } finally {
    await demo.remove();
  }
}

function pictureReadme(browser: Browser): Promise<void>[] {
  return (['light', 'dark'] as const).map(variant =>
    pictureTour(browser, 'everyday', { ...VARIANTS[variant], deviceScaleFactor: 2 }, state =>
      IN_README[variant].includes(state) ? `docs/pictures/${state}.png` : null,
    ),
  );
}

function pictureAll(browser: Browser, named: string[]): Promise<void>[] {
  const chosen = <T extends object>(table: T): (keyof T & string)[] => {
    const all = Object.keys(table) as (keyof T & string)[];
    const some = all.filter(name => named.includes(name));
    return some.length > 0 ? some : all;
  };
  mkdirSync('e2e/shots', { recursive: true });
  return chosen(TOURS).map(async tour => {
    for (const variant of chosen(VARIANTS)) {
      let count = 0;
      await pictureTour(browser, tour, VARIANTS[variant], state => {
        count += 1;
        return `e2e/shots/${variant}-${tour}-${String(count).padStart(2, '0')}-${state}.png`;
      });
    }
  });
}

async function main(args: string[]): Promise<void> {
  const browser = await launchChromium();
  const tours = args.includes('--all') ? pictureAll(browser, args) : pictureReadme(browser);
  // Each tour must end, and stop its demo, before a failure ends the process.
  for (const result of await Promise.allSettled(tours)) {
    if (result.status === 'rejected') {
      console.error(result.reason);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

main(process.argv.slice(2));

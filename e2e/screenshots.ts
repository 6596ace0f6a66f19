/** Makes the README's pictures from the real preview. With `--all`, every screen in every guise. */
import { mkdirSync } from 'node:fs';
import { launchChromium } from './support/browser';
import { Demo } from './support/demo';
import { Phone, type PhoneOptions } from './support/Phone';
import { tour } from './support/tour';

const SMALL = { width: 320, height: 568 };

const GUISES: Record<string, PhoneOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-light': { viewport: SMALL },
  'small-dark': { viewport: SMALL, colorScheme: 'dark' },
  'chinese-light': { locale: 'zh-CN' },
  'chinese-dark': { locale: 'zh-CN', colorScheme: 'dark' },
  'large-text': { viewport: SMALL, settings: { largeText: true } },
};

const IN_README = ['light/home', 'light/conversation', 'dark/rollback', 'dark/faces'];

async function main(all: boolean): Promise<void> {
  const browser = await launchChromium();
  const guises = Object.entries(GUISES).slice(0, all ? undefined : 2);
  const folder = all ? 'e2e/shots' : 'docs/pictures';
  mkdirSync(folder, { recursive: true });

  await Promise.all(
    guises.map(async ([guise, options]) => {
      const demo = await new Demo().start();
      try {
        const phone = await Phone.open(browser, demo, {
          ...options,
          reducedMotion: 'reduce',
          deviceScaleFactor: all ? 1 : 2,
        });
        let count = 0;
        await tour(phone, 'demo', async name => {
          const file = all ? `${guise}-${String(++count).padStart(2, '0')}-${name}` : name;
          if (all || IN_README.includes(`${guise}/${name}`)) {
            await phone.page.screenshot({ path: `${folder}/${file}.png` });
          }
        });
        await phone.page.setViewportSize({ width: 1200, height: 860 });
        await phone.page.goto(demo.url);
        await phone.page.frameLocator('iframe').getByTestId('robot-choice').first().click();
        await phone.page
          .frameLocator('iframe')
          .getByTestId('home-link')
          .getByText('Wi-Fi')
          .waitFor();
        if (all) {
          await phone.page.screenshot({ path: `${folder}/${guise}-panel.png` });
        }
      } finally {
        await demo.remove();
      }
    }),
  ).finally(() => browser.close());
}

main(process.argv.includes('--all'));

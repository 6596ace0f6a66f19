/** Every screen: axe's serious findings, the size of targets, and text that spills sideways. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { demo, newPhone } from './support/suite';
import { takeTour, TOURS } from './tours';

const SERIOUS = `axe.run().then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .map(({ id, nodes }) => id + ': ' + nodes[0].html.slice(0, 200) + nodes[0].failureSummary))`;

const MISFITS = `[...document.querySelectorAll('#app *')].flatMap(element => {
  const { width, height, left, right } = element.getBoundingClientRect();
  const isTarget = element.matches('button, input, textarea, a, [role=radio], [role=switch], [role=slider]');
  const isText = element.matches('[dir=auto]:not(input, textarea)') && !element.closest('[data-testid=robot-choice]');
  const cutShort = getComputedStyle(element).textOverflow === 'ellipsis';
  const small = isTarget && Math.min(width, height) < 43.5;
  const spills = isText && (left < 0 || right > innerWidth + 1 || (!cutShort && element.scrollWidth > width + 1));
  return width > 0 && (small || spills) ? [(small ? 'small: ' : 'spills: ') + element.textContent] : [];
})`;

async function findings(page) {
  if (!(await page.evaluate('!!window.axe'))) {
    await page.evaluate(axe.source);
  }
  return [...(await page.evaluate(SERIOUS)), ...(await page.evaluate(MISFITS))];
}

const VARIANTS = {
  light: {},
  'dark, in Chinese': { colorScheme: 'dark', locale: 'zh-CN' },
  'small, with text at 200%': {
    viewport: { width: 320, height: 568 },
    settings: { largeText: true },
  },
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  for (const tour of Object.keys(TOURS)) {
    test(`the ${tour} tour is accessible: ${variant}`, async () => {
      const phone = await newPhone({ ...options, reducedMotion: 'reduce' });
      const found = [];
      await takeTour(tour, phone, `${tour} ${variant}`, async state => {
        found.push(...(await findings(phone.page)).map(finding => `${state}: ${finding}`));
      });
      assert.deepEqual(found, []);
    });
  }

  test(`the demo's panel is accessible: ${variant}`, async () => {
    const phone = await newPhone({ ...options, reducedMotion: 'reduce' });
    await phone.page.goto(demo.url);
    await phone.sees('robot-caption');
    assert.deepEqual(await findings(phone.page), []);
  });
}

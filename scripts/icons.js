// Draws the app, launch and notification icons into both native projects. Needs Chromium.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');
const { BACKDROP, DISC, HEAD, STENCIL } = require('./native/artwork');
const { ROOT } = require('./native/project');

const GRID = 108;
const DRAWABLES = path.join(ROOT, 'android/app/src/main/res/drawable');
const ASSETS = path.join(ROOT, 'ios/SmartCompanion/Images.xcassets');

/** `span` is the width, in grid units, of the centred square that the picture shows. */
function writeDrawable(name, shapes, { dp, span }) {
  const shift = (span - GRID) / 2;
  const paths = shapes.map(
    shape => `        <path
            android:fillColor="${shape.fill}"
            android:fillType="evenOdd"
            android:pathData="${shape.path}" />`,
  );
  const xml = `<!-- Written by scripts/icons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${span}"
    android:viewportHeight="${span}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${paths.join('\n')}
    </group>
</vector>
`;
  fs.writeFileSync(path.join(DRAWABLES, `${name}.xml`), xml);
}

async function writePng(page, name, shapes, { pixels, span }) {
  const margin = (GRID - span) / 2;
  const paths = shapes.map(shape => `<path fill="${shape.fill}" d="${shape.path}"/>`);
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0">
    <svg display="block" fill-rule="evenodd" viewBox="${margin} ${margin} ${span} ${span}">
      ${paths.join('')}
    </svg>`);
  // The App Store refuses an app icon with an alpha channel.
  const opaque = shapes.includes(BACKDROP);
  await page.screenshot({ path: path.join(ASSETS, name), omitBackground: !opaque });
}

async function main() {
  const launcher = { dp: GRID, span: GRID };
  writeDrawable('ic_launcher_background', [BACKDROP], launcher);
  writeDrawable('ic_launcher_foreground', HEAD, launcher);
  writeDrawable('ic_launcher_monochrome', STENCIL, launcher);
  writeDrawable('ic_notification', STENCIL, { dp: 24, span: 62 });

  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  try {
    const page = await browser.newPage();
    await writePng(page, 'AppIcon.appiconset/icon.png', [BACKDROP, ...HEAD], {
      pixels: 1024,
      span: 72,
    });
    for (const scale of [2, 3]) {
      const size = { pixels: 144 * scale, span: 72 };
      await writePng(page, `LaunchRobot.imageset/robot@${scale}x.png`, [DISC, ...HEAD], size);
    }
  } finally {
    await browser.close();
  }
}

main();

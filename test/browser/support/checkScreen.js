import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { DARK_COLORS } from '../../../frontend/src/styles/tokens.js';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

// Sheets fade in and explanations scroll into view.
const ANIMATION_MS = 400;
const RENDER_MS = 50;

// Runs in the page. A change of scheme or size arrives with a frame, and React renders after it.
const waitForRender = (delayMs) =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, delayMs)));

async function expectAccessible(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
  expect(findings, `axe findings on ${label}`).toEqual([]);
}

/** Runs in the page. Whether any view has one of the CSS `colors` as its background. */
function hasBackground(colors) {
  const { style } = document.createElement('div');
  const values = colors.map((color) => Object.assign(style, { color }).color);
  return [...document.querySelectorAll('#root div')].some((view) =>
    values.includes(getComputedStyle(view).backgroundColor),
  );
}

// Chromium drops the change event if a render reads the media query first, so this retries.
async function switchScheme(page, colorScheme) {
  const isDark = colorScheme === 'dark';
  await expect(async () => {
    for (const scheme of [isDark ? 'light' : 'dark', colorScheme]) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.evaluate(waitForRender, RENDER_MS);
    }
    expect(await page.evaluate(hasBackground, [DARK_COLORS.page, DARK_COLORS.card])).toBe(isDark);
  }).toPass();
}

/** Checks the screen with axe. Under `npm run screenshots`, also saves it in each size and scheme. */
export async function checkScreen(page, name) {
  await page.waitForTimeout(ANIMATION_MS);
  await expectAccessible(page, name);
  if (test.info().project.name !== 'screenshots') return;

  const originalViewport = page.viewportSize();
  for (const colorScheme of ['dark', 'light']) {
    await switchScheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.evaluate(waitForRender, ANIMATION_MS / 2);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
    }
    if (colorScheme === 'dark') await expectAccessible(page, `${name} in dark`);
  }
  await page.setViewportSize(originalViewport);
}

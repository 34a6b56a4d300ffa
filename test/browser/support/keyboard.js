import { expect } from '@playwright/test';

// What a 320 by 568 phone has left above its keyboard.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 315 };

/** Shrinks the page as a phone's keyboard would, and expects all of each of `locators` to show. */
export async function expectAboveKeyboard({ page }, locators) {
  const originalViewport = page.viewportSize();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  for (const locator of locators) {
    // A phone scrolls the focused field into view.
    await page.evaluate(() => document.activeElement.scrollIntoView({ block: 'nearest' }));
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize(originalViewport);
}

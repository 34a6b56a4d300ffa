import { expect } from '@playwright/test';

// What a 320 by 568 phone has left above its keyboard.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 315 };

// Padding and leading may be hidden below the caret, but not a line of text.
const MAX_HIDDEN_HEIGHT = 16;

/** Shrinks the page as a keyboard would, and expects `field`, its caret and `controls` to show. */
export async function expectAboveKeyboard({ page }, field, controls) {
  const originalViewport = page.viewportSize();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });

  // A phone scrolls the focused field into view.
  await field.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await expect(field).toBeInViewport({ ratio: 1 });

  await field.press('x');
  await field.press('Backspace');
  const hiddenHeight = await field.evaluate(
    ({ scrollHeight, scrollTop, clientHeight }) => scrollHeight - scrollTop - clientHeight,
  );
  expect(hiddenHeight).toBeLessThan(MAX_HIDDEN_HEIGHT);
  await page.setViewportSize(originalViewport);
}

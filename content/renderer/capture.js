// Captures a storyboard's frames in Chromium.
import { readFileSync } from 'node:fs';
import { VIDEO_SIZE } from '../build/storyboard.js';
import { renderFrame } from './frameHtml.js';

const DEVICE_SCALE_FACTOR = 2;

const FONT_FACES = [
  { name: '400Regular', weight: 400, style: 'normal' },
  { name: '400Regular_Italic', weight: 400, style: 'italic' },
  { name: '600SemiBold', weight: 600, style: 'normal' },
  { name: '700Bold', weight: 700, style: 'normal' },
];

function formatFontFace({ name, weight, style }) {
  const fontUrl = import.meta.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
  const data = readFileSync(new URL(fontUrl), 'base64');
  return `@font-face { font-family: Inter; font-weight: ${weight}; font-style: ${style}; src: url(data:font/ttf;base64,${data}); }`;
}

/** Returns a page of the video's size, with the stylesheet and fonts loaded. */
export async function openFramePage(browser) {
  const page = await browser.newPage({
    viewport: {
      width: VIDEO_SIZE.width / DEVICE_SCALE_FACTOR,
      height: VIDEO_SIZE.height / DEVICE_SCALE_FACTOR,
    },
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  const fontFaces = FONT_FACES.map(formatFontFace).join('');
  const stylesheet = readFileSync(new URL('frame.css', import.meta.url), 'utf8');
  await page.setContent(`<!doctype html><style>${fontFaces}${stylesheet}</style><body></body>`);
  await page.evaluate(() => Promise.all([...globalThis.document.fonts].map((font) => font.load())));
  return page;
}

async function findOverflow(page) {
  const regions = await page.locator('[data-region]').evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.dataset.region,
      excessPixels: Math.max(
        element.scrollWidth - element.clientWidth,
        element.scrollHeight - element.clientHeight,
      ),
    })),
  );
  // An overflowing region also overflows its ancestor, which precedes it in document order.
  return regions.findLast(({ excessPixels }) => excessPixels > 0);
}

/** Returns a `{ png, seconds }` for each frame. Throws if content overflows its region. */
export async function captureFrames(page, storyboard) {
  const captures = [];
  for (const [index, { caption, seconds }] of storyboard.frames.entries()) {
    const frameHtml = renderFrame(storyboard, index);
    await page.evaluate((html) => {
      globalThis.document.body.innerHTML = html;
    }, frameHtml);
    const overflow = await findOverflow(page);
    if (overflow) {
      throw new Error(
        `${overflow.name} overflows by ${overflow.excessPixels} px at caption "${caption}"`,
      );
    }
    captures.push({ png: await page.screenshot(), seconds });
  }
  return captures;
}

import { renderImage } from '../build/diagrams.js';

const VIEWPORT = { width: 1848, height: 200 };
const STYLESHEET = `
  body { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; background: #888; }
  img { width: 360px; }`;

/** Saves video frames and diagrams side by side as one PNG, for the writer to review. */
export async function saveContactSheet(browser, { captures, diagrams }, outputPath) {
  const tiles = [
    ...captures.map(({ png }) => `<img src="data:image/png;base64,${png.toString('base64')}">`),
    ...diagrams.map((diagram) => renderImage(diagram).svg),
  ];
  const page = await browser.newPage({ viewport: VIEWPORT });
  await page.setContent(`<!doctype html><style>${STYLESHEET}</style>${tiles.join('')}`);
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
}

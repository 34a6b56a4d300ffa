// Typesets TeX at build time, so the app ships no maths engine.
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams'],
    formatError(_, error) {
      throw new Error(`invalid TeX: ${error.message}`);
    },
  }),
  OutputJax: new SVG({ fontCache: 'local', localID: 'g', linebreaks: { inline: false } }),
});

const shortenGlyphIds = (text) => text.replaceAll('MJX-g-NCM-', '');

/**
 * Returns `formula` (`viewBox` in thousandths of an em, and an SVG `body`) and the `glyphs` that
 * the body references. Glyphs are separate so that an item's formulas share one table.
 */
export function renderFormula(tex) {
  const svg = adaptor.firstChild(mathDocument.convert(tex, { display: false }));
  const [definitions, group] = adaptor.childNodes(svg);
  const glyphEntries = adaptor
    .childNodes(definitions)
    .map((path) => [
      shortenGlyphIds(adaptor.getAttribute(path, 'id')),
      adaptor.getAttribute(path, 'd'),
    ]);
  const body = shortenGlyphIds(adaptor.outerHTML(group))
    .replace(/ data-[\w-]+="[^"]*"/g, '')
    .replaceAll('xlink:href', 'href');
  const viewBox = adaptor.getAttribute(svg, 'viewBox').split(' ').map(Number);
  return { formula: { viewBox, body }, glyphs: Object.fromEntries(glyphEntries) };
}

import { listLeafSpans, parseMarkup } from '@ascentile/rules/markup';
import { renderFigure } from './figures.js';
import { renderFormula } from './formulas.js';

const TEXT_FAULTS = [
  [
    /\bundefined\b(?<!(is|be|are|it|expression) undefined)|\bNaN\b|Infinity|∞|\[object |\$\{/,
    'a failed interpolation',
  ],
  [/\*\*|<\/?(u|b|i|br|sup|sub)>|\\[a-z()]|!\[|\^|`|\|\s*-{3}/, 'raw markup'],
  [/\d\.\d*[1-9]\d{6}/, 'an unrounded decimal'],
  [/[+−-] [−-]\d/, 'a doubled sign'],
  [/(^|[\s(=])-\d/, 'a hyphen used as a minus sign (use formatNumber)'],
];

function assertCleanText(text) {
  for (const [pattern, cause] of TEXT_FAULTS) {
    const index = text.search(pattern);
    if (index >= 0) {
      throw new Error(`text has ${cause}: "${text.slice(Math.max(0, index - 25), index + 30)}"`);
    }
  }
}

/**
 * Validates the markup of `texts` and renders the formulas and figures that they reference.
 * `shapesByFigureId` holds the shapes for each `![alt](id)`. Returns null when there are none.
 */
export function buildGraphics(texts, shapesByFigureId = {}) {
  const graphics = { formulas: {}, glyphs: {}, figures: {} };
  for (const block of texts.flatMap(parseMarkup)) {
    if (block.type === 'figure') {
      if (!shapesByFigureId[block.id]) throw new Error(`figure "${block.id}" is not defined`);
      graphics.figures[block.id] = renderFigure(shapesByFigureId[block.id]);
    }
    for (const span of listLeafSpans(block)) {
      if (span.type === 'text') {
        assertCleanText(span.text);
      } else {
        const { formula, glyphs } = renderFormula(span.tex);
        graphics.formulas[span.tex] = formula;
        Object.assign(graphics.glyphs, glyphs);
      }
    }
  }
  return Object.values(graphics).some((table) => Object.keys(table).length > 0) ? graphics : null;
}

// Renders course markup as HTML.
import { parseMarkup } from '@ascentile/rules/markup';
import { escapeXml } from '../build/diagrams.js';
import { renderFormula } from '../build/formulas.js';

const SPAN_TAGS = { strong: 'strong', em: 'em', underline: 'u' };

// A viewBox is in thousandths of an em, and TeX glyphs look small beside Inter at the same size.
const FORMULA_SCALE = 1.15 / 1000;

function renderFormulaSvg(tex) {
  const { formula, glyphs } = renderFormula(tex);
  const [, top, width, height] = formula.viewBox.map((value) => value * FORMULA_SCALE);
  const definitions = Object.entries(glyphs).map(([id, data]) => `<path id="${id}" d="${data}"/>`);
  const style = `width: ${width}em; height: ${height}em; vertical-align: ${-(top + height)}em`;
  return `<svg viewBox="${formula.viewBox.join(' ')}" style="${style}"><defs>${definitions.join('')}</defs>${formula.body}</svg>`;
}

function renderText(text, highlights) {
  const phrase = highlights.find((candidate) => text.includes(candidate));
  if (!phrase) return escapeXml(text).replaceAll('\n', '<br>');
  return text
    .split(phrase)
    .map((part) => renderText(part, highlights))
    .join(`<mark>${escapeXml(phrase)}</mark>`);
}

function renderSpan(span, highlights) {
  if (span.type === 'text') return renderText(span.text, highlights);
  if (span.type === 'formula') return renderFormulaSvg(span.tex);
  return renderElement(SPAN_TAGS[span.type], span.spans, highlights);
}

function renderElement(tag, spans, highlights) {
  return `<${tag}>${spans.map((span) => renderSpan(span, highlights)).join('')}</${tag}>`;
}

function renderBlock(block, highlights) {
  const renderCells = (tag, cells) =>
    cells.map((spans) => renderElement(tag, spans, highlights)).join('');
  if (block.type === 'paragraph') return renderElement('p', block.spans, highlights);
  if (block.type === 'list') {
    const items = renderCells('li', block.items);
    return block.start === null ? `<ul>${items}</ul>` : `<ol start="${block.start}">${items}</ol>`;
  }
  if (block.type === 'table') {
    const rows = [
      renderCells('th', block.header),
      ...block.rows.map((row) => renderCells('td', row)),
    ];
    return `<table>${rows.map((row) => `<tr>${row}</tr>`).join('')}</table>`;
  }
  throw new Error(`markup references figure "${block.id}": use the step's figure field`);
}

/** Each phrase of `highlights` is wrapped in `<mark>`. */
export function renderMarkup(text, highlights = []) {
  return parseMarkup(text)
    .map((block) => renderBlock(block, highlights))
    .join('');
}

// Renders a lesson's diagram as SVG, and rejects clipped shapes and overlapping labels.
import { estimateTextWidth, expandShape, FONT_SIZE } from './diagramShapes.js';
import { outlineText } from './outlines.js';

const IMAGE_PALETTE = {
  background: '#ffffff',
  ink: '#1e293b',
  teal: '#00796b',
  blue: '#0062cc',
  green: '#1b7431',
  red: '#c82333',
  amber: '#856404',
};
const THEMED_PALETTE = {
  ...Object.fromEntries(Object.keys(IMAGE_PALETTE).map((name) => [name, 'currentColor'])),
  background: 'none',
};
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };
const BASELINE_OFFSET = FONT_SIZE * 0.36;

// Inter is wide, so at FONT_SIZE its labels would exceed estimateTextWidth.
const OUTLINE_FONT_SIZE = 13;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

export const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function getTextBounds(primitive) {
  const [x, y] = primitive.at;
  const width = estimateTextWidth(primitive);
  const left = x - width * ANCHOR_OFFSETS[primitive.anchor];
  return { left, right: left + width, top: y - FONT_SIZE / 2, bottom: y + FONT_SIZE / 2 };
}

function getBounds(primitive) {
  if (primitive.kind === 'text') return getTextBounds(primitive);
  const { at, points = [at], radius = 0 } = primitive;
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs) - radius,
    right: Math.max(...xs) + radius,
    top: Math.min(...ys) - radius,
    bottom: Math.max(...ys) + radius,
  };
}

function assertNoOverlappingText(primitives) {
  const labels = primitives
    .filter(({ kind }) => kind === 'text')
    .map((primitive) => ({ text: primitive.text, ...getTextBounds(primitive) }));
  for (const [index, { text, left, right, top, bottom }] of labels.entries()) {
    const overlapping = labels
      .slice(index + 1)
      .find(
        (next) => next.left < right && left < next.right && next.top < bottom && top < next.bottom,
      );
    if (overlapping) throw new Error(`labels "${text}" and "${overlapping.text}" overlap`);
  }
}

function listPrimitives({ size: [width, height], shapes }) {
  const isInside = ({ left, right, top, bottom }) =>
    left >= 0 && top >= 0 && right <= width && bottom <= height;
  const primitives = shapes.flatMap((shape, index) => {
    const expanded = expandShape(shape);
    if (!expanded.map(getBounds).every(isInside)) {
      throw new Error(`shape ${index + 1} (${shape.shape}) exceeds the ${width} × ${height} size`);
    }
    return expanded;
  });
  assertNoOverlappingText(primitives);
  return primitives;
}

function formatFill({ color, solid, shaded, open }, palette) {
  if (solid) return `fill="${palette[color]}"`;
  if (shaded) return `fill="${palette[color]}" fill-opacity="0.13"`;
  return `fill="${open ? palette.background : 'none'}"`;
}

function formatStroke({ color, thick, dashed }, palette) {
  const dashes = dashed ? ' stroke-dasharray="5 4"' : '';
  return `stroke="${palette[color]}" stroke-width="${thick ? 4 : 1.5}" stroke-linejoin="round"${dashes}`;
}

function renderText({ at, text, anchor, bold, color }, palette) {
  const [x, y] = [at[0], at[1] + BASELINE_OFFSET].map(roundCoordinate);
  return `<text x="${x}" y="${y}" font-size="${FONT_SIZE}" font-weight="${bold ? 700 : 400}" text-anchor="${anchor}" fill="${palette[color]}">${escapeXml(text)}</text>`;
}

function renderOutlinedText({ at: [x, y], text, anchor, bold, color }, palette) {
  const pathData = outlineText({
    text,
    bold,
    fontSize: OUTLINE_FONT_SIZE,
    x,
    y: y + BASELINE_OFFSET,
    anchorOffset: ANCHOR_OFFSETS[anchor],
  });
  return `<path d="${pathData}" fill="${palette[color]}"/>`;
}

function renderGeometry(primitive, palette) {
  const paint = `${formatFill(primitive, palette)} ${formatStroke(primitive, palette)}`;
  if (primitive.kind === 'circle') {
    const [x, y] = primitive.at;
    return `<circle cx="${x}" cy="${y}" r="${primitive.radius}" ${paint}/>`;
  }
  const vertices = primitive.points.map((point) => point.map(roundCoordinate).join(' '));
  return `<path d="M${vertices.join('L')}${primitive.closed ? 'Z' : ''}" ${paint}/>`;
}

function renderShapes(diagram, palette, renderLabel) {
  return listPrimitives(diagram)
    .map((primitive) =>
      primitive.kind === 'text'
        ? renderLabel(primitive, palette)
        : renderGeometry(primitive, palette),
    )
    .join('');
}

function wrapSvg([width, height], body) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return { svg, width, height };
}

/** Returns `{ svg, width, height }`: a standalone colour image on a white background. */
export function renderImage(diagram) {
  const [width, height] = diagram.size;
  const background = `<rect width="${width}" height="${height}" fill="${IMAGE_PALETTE.background}"/>`;
  const shapes = renderShapes(diagram, IMAGE_PALETTE, renderOutlinedText);
  return wrapSvg(diagram.size, background + shapes);
}

/** Returns `{ svg, width, height }` in `currentColor`, which the app sets from its theme. */
export function renderThemedFigure(diagram) {
  return wrapSvg(diagram.size, renderShapes(diagram, THEMED_PALETTE, renderText));
}

// Renders the shapes of authoring/shapes.js as SVG. `currentColor` lets the app theme the result.

const MAX_DRAWING_WIDTH = 220;
const MAX_DRAWING_HEIGHT = 170;
const FONT_SIZE = 14;
const CHARACTER_WIDTH = 8.5;
const LABEL_GAP = 6;
const RIGHT_ANGLE_SIZE = 9;
const PADDING = 6;

const round = (value) => Math.round(value * 10) / 10;
const formatPoint = (point) => point.map(round).join(' ');
const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function getBounds(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function scaleShape(shape, scale) {
  return {
    ...shape,
    points: shape.points.map(([x, y]) => [x * scale, -y * scale]),
    outlines: shape.outlines?.map((outline) => scaleShape(outline, scale)),
  };
}

function getLabelBox({ points: [[x, y]], text, side }) {
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
  const halfHeight = FONT_SIZE / 2;
  const gap = side.length === 2 ? LABEL_GAP / 2 : LABEL_GAP;
  const centerX = x + (side.includes('e') - side.includes('w')) * (halfWidth + gap);
  const centerY = y + (side.includes('s') - side.includes('n')) * (halfHeight + gap);
  const corners = [-1, 1].map((sign) => [centerX + sign * halfWidth, centerY + sign * halfHeight]);
  return { centerX, baseline: centerY + FONT_SIZE * 0.36, corners };
}

function listRightAnglePoints([[x, y], ...targets]) {
  const [[dx1, dy1], [dx2, dy2]] = targets.map(([targetX, targetY]) => {
    const factor = RIGHT_ANGLE_SIZE / Math.hypot(targetX - x, targetY - y);
    return [(targetX - x) * factor, (targetY - y) * factor];
  });
  return [
    [x + dx1, y + dy1],
    [x + dx1 + dx2, y + dy1 + dy2],
    [x + dx2, y + dy2],
  ];
}

function buildPathData({ kind, points, outlines, closed }) {
  if (kind === 'region') return outlines.map(buildPathData).join('');
  if (kind === 'circle') {
    const [east, , west] = points;
    const radius = round((east[0] - west[0]) / 2);
    const arc = `A${radius} ${radius} 0 0 0 `;
    return `M${[...points, east].map(formatPoint).join(arc)}Z`;
  }
  const vertices = kind === 'rightAngle' ? listRightAnglePoints(points) : points;
  return `M${vertices.map(formatPoint).join('L')}${closed ? 'Z' : ''}`;
}

function renderShape(shape) {
  if (shape.kind === 'label') {
    const { centerX, baseline } = getLabelBox(shape);
    return `<text x="${round(centerX)}" y="${round(baseline)}" font-size="${FONT_SIZE}" text-anchor="middle" fill="currentColor">${escapeXml(shape.text)}</text>`;
  }
  if (shape.kind === 'dot') {
    const [x, y] = shape.points[0].map(round);
    return `<circle cx="${x}" cy="${y}" r="2.5" fill="currentColor"/>`;
  }
  const fill = shape.shaded
    ? 'fill="currentColor" fill-opacity="0.18" fill-rule="evenodd"'
    : 'fill="none"';
  const dashes = shape.dashed ? ' stroke-dasharray="5 4"' : '';
  const strokeWidth = shape.kind === 'rightAngle' ? 1 : 1.5;
  return `<path d="${buildPathData(shape)}" ${fill} stroke="currentColor" stroke-width="${strokeWidth}" stroke-linejoin="round"${dashes}/>`;
}

/** Returns `{ svg, width, height }` with `shapes` scaled to fit a small phone. */
export function renderFigure(shapes) {
  const extent = getBounds(shapes.flatMap((shape) => shape.points));
  const scale = Math.min(MAX_DRAWING_WIDTH / extent.width, MAX_DRAWING_HEIGHT / extent.height);
  if (!Number.isFinite(scale)) throw new Error('figure has a non-numeric coordinate or no extent');
  const scaled = shapes.map((shape) => scaleShape(shape, scale));
  const bounds = getBounds(
    scaled.flatMap((shape) => (shape.kind === 'label' ? getLabelBox(shape).corners : shape.points)),
  );
  const width = Math.ceil(bounds.width + 2 * PADDING);
  const height = Math.ceil(bounds.height + 2 * PADDING);
  const viewBox = `${formatPoint([bounds.left - PADDING, bounds.top - PADDING])} ${width} ${height}`;
  const body = scaled.map(renderShape).join('');
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`,
    width,
    height,
  };
}

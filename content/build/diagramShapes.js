// Expands the shapes of diagramSchema.js into `path`, `circle` and `text` primitives.
import { drawArc, drawSector, getPointOnCircle } from '../authoring/shapes.js';

export const FONT_SIZE = 14;

const MEAN_CHARACTER_WIDTH = 7;
const BOLD_WIDTH_FACTOR = 1.08;
const LINE_HEIGHT = 18;
const BOX_PADDING = 4;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_DEGREES = 25;
const RIGHT_ANGLE_SIZE = 10;
const DOT_RADIUS = 4.5;
const TICK_HALF_LENGTH = 5;
const AXIS_OVERHANG = 18;

export function estimateTextWidth({ text, bold }) {
  return text.length * MEAN_CHARACTER_WIDTH * (bold ? BOLD_WIDTH_FACTOR : 1);
}

const getDirection = ([x1, y1], [x2, y2]) => (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;

function createArrowhead(tip, tail) {
  const corners = [-ARROWHEAD_DEGREES, ARROWHEAD_DEGREES].map((offset) =>
    getPointOnCircle(tip, ARROWHEAD_LENGTH, getDirection(tip, tail) + offset),
  );
  return { kind: 'path', points: [tip, ...corners], closed: true, solid: true };
}

function expandLine({ points, arrow, dashed, thick }) {
  const primitives = [{ kind: 'path', points, dashed, thick }];
  if (arrow) primitives.push(createArrowhead(points.at(-1), points.at(-2)));
  if (arrow === 'both') primitives.push(createArrowhead(points[0], points[1]));
  return primitives;
}

// The angles are negated because the authoring helpers assume that y points upward.
function expandArc({ at, radius, from, to, shaded }) {
  const draw = shaded ? drawSector : drawArc;
  return [draw(at, radius, -from, -to, { shaded })];
}

function expandRightAngle({ points: [first, vertex, second] }) {
  const moveToward = (start, target) =>
    getPointOnCircle(start, RIGHT_ANGLE_SIZE, getDirection(vertex, target));
  const start = moveToward(vertex, first);
  return [{ kind: 'path', points: [start, moveToward(start, second), moveToward(vertex, second)] }];
}

function wrapLine(text, fitsWidth) {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (fitsWidth(extendedLine)) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

function expandBox({ at: [left, top], size: [width, height], text, bold }) {
  const fitsWidth = (line) => estimateTextWidth({ text: line, bold }) <= width - 2 * BOX_PADDING;
  const lines = text ? text.split('\n').flatMap((line) => wrapLine(line, fitsWidth)) : [];
  if (!lines.every(fitsWidth) || lines.length * LINE_HEIGHT > height) {
    throw new Error(`text "${text}" does not fit its ${width} × ${height} box`);
  }
  const corners = [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
  const firstLineY = top + (height - (lines.length - 1) * LINE_HEIGHT) / 2;
  const texts = lines.map((line, index) => ({
    kind: 'text',
    at: [left + width / 2, firstLineY + index * LINE_HEIGHT],
    text: line,
    anchor: 'middle',
    bold,
    color: 'ink',
  }));
  return [{ kind: 'path', points: corners, closed: true, shaded: true }, ...texts];
}

function expandNumberLine({ at: [left, y], length, labels }) {
  const axisEnds = [left - AXIS_OVERHANG, left + length + AXIS_OVERHANG].map((x) => [x, y]);
  const ticks = labels.flatMap((text, index) => {
    const x = left + (index * length) / (labels.length - 1);
    const tick = { kind: 'path', points: [-1, 1].map((sign) => [x, y + sign * TICK_HALF_LENGTH]) };
    const label = { kind: 'text', at: [x, y + LINE_HEIGHT], text, anchor: 'middle' };
    return text ? [tick, label] : [tick];
  });
  return [...expandLine({ points: axisEnds, arrow: 'both' }), ...ticks];
}

const EXPANDERS = {
  line: expandLine,
  polygon: (fields) => [{ kind: 'path', closed: true, ...fields }],
  circle: (fields) => [{ kind: 'circle', ...fields }],
  arc: expandArc,
  rightAngle: expandRightAngle,
  dot: ({ at, open }) => [{ kind: 'circle', at, radius: DOT_RADIUS, solid: !open, open }],
  label: (fields) => [{ kind: 'text', ...fields }],
  box: expandBox,
  numberLine: expandNumberLine,
};

export function expandShape({ shape, color, ...fields }) {
  return EXPANDERS[shape](fields).map((primitive) => ({ color, ...primitive }));
}

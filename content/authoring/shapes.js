// Shapes for figures. Points are [x, y] in the problem's own units with y upward; angles are in
// degrees counterclockwise. `style` is `{ dashed, shaded }`.

const ARC_STEP_DEGREES = 5;

export function getPointOnCircle([x, y], radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

export const getMidpoint = ([x1, y1], [x2, y2]) => [(x1 + x2) / 2, (y1 + y2) / 2];

function listArcPoints(center, radius, startDegrees, endDegrees) {
  const stepCount = Math.ceil(Math.abs(endDegrees - startDegrees) / ARC_STEP_DEGREES);
  const stepDegrees = (endDegrees - startDegrees) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getPointOnCircle(center, radius, startDegrees + index * stepDegrees),
  );
}

export const drawPolygon = (points, style) => ({ kind: 'path', points, closed: true, ...style });

export const drawSegment = (start, end, style) => ({
  kind: 'path',
  points: [start, end],
  ...style,
});

export function drawCircle(center, radius, style) {
  const points = [0, 90, 180, 270].map((degrees) => getPointOnCircle(center, radius, degrees));
  return { kind: 'circle', points, ...style };
}

export function drawArc(center, radius, startDegrees, endDegrees, style) {
  return {
    kind: 'path',
    points: listArcPoints(center, radius, startDegrees, endDegrees),
    ...style,
  };
}

export function drawSector(center, radius, startDegrees, endDegrees, style) {
  return drawPolygon([center, ...listArcPoints(center, radius, startDegrees, endDegrees)], style);
}

/** Outlines every shape and shades what lies inside `outer` but outside `holes`. */
export function drawShadedRegion(outer, ...holes) {
  return { kind: 'region', points: outer.points, outlines: [outer, ...holes], shaded: true };
}

export const drawDot = (point) => ({ kind: 'dot', points: [point] });

/** Marks the right angle at `vertex` between the rays toward `first` and `second`. */
export function drawRightAngle(vertex, first, second) {
  return { kind: 'rightAngle', points: [vertex, first, second] };
}

/** Writes `text` beside `point`. `side` is a compass direction ('n', 'sw', ...); '' centers it. */
export function drawLabel(text, point, side = '') {
  return { kind: 'label', points: [point], text: String(text), side };
}

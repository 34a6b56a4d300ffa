// Places an exhibit chart's ticks and points in its view box.
import { formatExhibitValue } from './exhibitText.js';

export const VIEW_BOX = { width: 300, height: 210 };
export const PLOT = { left: 38, right: 288, top: 8, bottom: 188 };

function createScale(ticks, start, end) {
  return (value) => start + ((end - start) * (value - ticks[0])) / (ticks.at(-1) - ticks[0]);
}

const placeTicks = (ticks, scale) =>
  ticks.map((tick) => ({ label: formatExhibitValue(tick), position: scale(tick) }));

/** Returns the ticks of both axes, and the `[x, y]` points of each series. */
export function layOutChart({ categories, xTicks, yTicks, series }) {
  const scaleY = createScale(yTicks, PLOT.bottom, PLOT.top);
  // Half a slot of margin on each side centres every category in its slot.
  const scaleX = createScale(xTicks ?? [-0.5, categories.length - 0.5], PLOT.left, PLOT.right);
  const listPoints = ({ points, values }) => points ?? values.map((value, index) => [index, value]);
  return {
    xTicks: xTicks
      ? placeTicks(xTicks, scaleX)
      : categories.map((label, index) => ({ label, position: scaleX(index) })),
    yTicks: placeTicks(yTicks, scaleY),
    baselineY: scaleY(Math.max(0, yTicks[0])),
    slotWidth: scaleX(1) - scaleX(0),
    seriesPoints: series.map((entry) => listPoints(entry).map(([x, y]) => [scaleX(x), scaleY(y)])),
  };
}

// Hermes has no Object.groupBy or Array.prototype.toSorted.

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const sumBy = (items, getValue) => sum(items.map(getValue));

export const mean = (values) => sum(values) / values.length;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const indexBy = (items, getKey) => new Map(items.map((item) => [getKey(item), item]));

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy of `items` in ascending order; later `getKeys` break ties. */
export function sortBy(items, ...getKeys) {
  return [...items].sort((left, right) => {
    for (const getKey of getKeys) {
      const leftKey = getKey(left);
      const rightKey = getKey(right);
      if (leftKey < rightKey) return -1;
      if (leftKey > rightKey) return 1;
    }
    return 0;
  });
}

export function chunk(items, size) {
  const chunkCount = Math.ceil(items.length / size);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

// The helpers with which Integrated Reasoning items compute their keys.
import { sortBy } from '@ascentile/rules/collections';

export { mean, sortBy, sum, sumBy } from '@ascentile/rules/collections';
export { isClose, median } from './arithmetic.js';
export { listCombinations, listPermutations, range } from './enumeration.js';

/** Returns the item with the least `getValue(item, index)`. A tie would make a key ambiguous. */
export function findLeast(items, getValue) {
  const entries = items.map((item, index) => ({ item, value: getValue(item, index) }));
  const [first, second] = sortBy(entries, ({ value }) => value);
  if (first.value === second.value) throw new Error(`two items tie at ${Math.abs(first.value)}`);
  return first.item;
}

export const findGreatest = (items, getValue) =>
  findLeast(items, (item, index) => -getValue(item, index));

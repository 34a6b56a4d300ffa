// Brute-force tools for confirming keys.

/** Returns `first` to `last`, inclusive. */
export function range(first, last, step = 1) {
  const length = Math.max(0, Math.floor((last - first) / step + 1e-9) + 1);
  return Array.from({ length }, (_, index) => Math.round((first + index * step) * 1e9) / 1e9);
}

/** Returns the Cartesian product of `domains`: `{ x: [1, 2] }` gives `[{ x: 1 }, { x: 2 }]`. */
export function listCases(domains) {
  return Object.entries(domains).reduce(
    (cases, [name, values]) =>
      cases.flatMap((partial) => values.map((value) => ({ ...partial, [name]: value }))),
    [{}],
  );
}

export function listCombinations(items, size, { allowRepeats = false } = {}) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) => {
    const remaining = items.slice(allowRepeats ? index : index + 1);
    return listCombinations(remaining, size - 1, { allowRepeats }).map((rest) => [item, ...rest]);
  });
}

export function listPermutations(items, size = items.length) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Returns every ordered sequence of `length` items, with repeats. */
export function listSequences(items, length) {
  if (length === 0) return [[]];
  return listSequences(items, length - 1).flatMap((head) => items.map((item) => [...head, item]));
}

export const countWhere = (items, predicate) => items.filter(predicate).length;

/** Returns the one item that satisfies `predicate`, which also proves the solution unique. */
export function findOnly(items, predicate) {
  const matches = items.filter(predicate);
  if (matches.length !== 1) throw new Error(`findOnly matched ${matches.length} items, expected 1`);
  return matches[0];
}

/** Bisects [`low`, `high`] for a zero of `fn`, which must change sign on the interval. */
export function findRoot(fn, low, high) {
  const lowSign = Math.sign(fn(low));
  if (lowSign === Math.sign(fn(high))) throw new Error(`fn has one sign on [${low}, ${high}]`);
  for (let iteration = 0; iteration < 100; iteration++) {
    const middle = (low + high) / 2;
    if (Math.sign(fn(middle)) === lowSign) low = middle;
    else high = middle;
  }
  return low;
}

// Confirms the written key of an Integrated Reasoning item by computing it.

/** Reads the number in an option such as "$1,200", "−4" or "35%". */
function parseOptionNumber(option) {
  const match = /-?\d+(\.\d+)?/.exec(option.replaceAll(',', '').replace('−', '-'));
  if (!match) throw new Error(`option "${option}" holds no number`);
  return Number(match[0]);
}

/** True means the first option and false the second; a number means the nearest option. */
function findComputedOption(options, value) {
  if (typeof value === 'boolean') return options[value ? 0 : 1];
  if (typeof value !== 'number') return value;
  const distances = options.map((option) => Math.abs(parseOptionNumber(option) - value));
  const nearest = options.filter((_, index) => distances[index] === Math.min(...distances));
  if (nearest.length !== 1) throw new Error(`no single option is nearest to ${value}`);
  return nearest[0];
}

/** Returns a part in the pack's format. `data` is the argument of its `compute`. */
export function compilePart({ text, options, answer, compute }, data) {
  if (new Set(options).size !== options.length) throw new Error('options are not distinct');
  if (!options.includes(answer)) throw new Error(`answer "${answer}" is not an option`);
  const computed = compute ? findComputedOption(options, compute(data)) : answer;
  if (computed !== answer) {
    throw new Error(`"${text}": answer is "${answer}" but compute gives "${computed}"`);
  }
  return { text, options, correctIndex: options.indexOf(answer) };
}

/** Throws unless the key is the only pair of options for which `holds(first, second)` is true. */
export function assertOnlyPair(holds, parts) {
  const [{ options }] = parts;
  const isNumeric = options.every((option) => /^[$−]?\d/.test(option));
  const parseOption = isNumeric ? parseOptionNumber : (option) => option;
  const pairs = options
    .flatMap((first) => options.map((second) => [first, second]))
    .filter((pair) => holds(...pair.map(parseOption)))
    .map((pair) => pair.join(' and '));
  const key = parts.map(({ correctIndex }) => options[correctIndex]).join(' and ');
  if (pairs.length !== 1 || pairs[0] !== key) {
    throw new Error(`answer is ${key} but holds is true for: ${pairs.join('; ') || 'no pair'}`);
  }
}

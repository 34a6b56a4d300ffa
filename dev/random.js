import { unsafeUniformIntDistribution } from 'pure-rand/distribution/UnsafeUniformIntDistribution';
import { mersenne } from 'pure-rand/generator/MersenneTwister';

const RESOLUTION = 2 ** 30;

/** A seeded source of random numbers, for sample data, tests and simulations. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const nextInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  const nextFloat = () => nextInteger(1, RESOLUTION - 1) / RESOLUTION;
  return {
    nextInteger,
    nextFloat,
    // The Box-Muller transform.
    nextNormal: () => Math.sqrt(-2 * Math.log(nextFloat())) * Math.cos(2 * Math.PI * nextFloat()),
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}

import { mean } from '@ascentile/rules/collections';

const TOLERANCE = 1e-9;

/** Equality that tolerates floating-point error. */
export const isClose = (a, b) =>
  Math.abs(a - b) <= TOLERANCE * Math.max(1, Math.abs(a), Math.abs(b));

export const isWhole = (value) => isClose(value, Math.round(value));

export const gcd = (a, b) => (b === 0 ? Math.abs(a) : gcd(b, a % b));

export const lcm = (a, b) => Math.abs(a * b) / gcd(a, b);

export const factorial = (n) => (n <= 1 ? 1 : n * factorial(n - 1));

export function binomial(n, k) {
  if (k < 0 || k > n) return 0;
  return k === 0 ? 1 : Math.round((n * binomial(n - 1, k - 1)) / k);
}

export function median(values) {
  const sorted = values.toSorted((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function standardDeviation(values) {
  const average = mean(values);
  return Math.sqrt(mean(values.map((value) => (value - average) ** 2)));
}

/** Returns the prime factors of `n` in ascending order, with repeats. */
export function listPrimeFactors(n) {
  for (let factor = 2; factor * factor <= n; factor++) {
    if (n % factor === 0) return [factor, ...listPrimeFactors(n / factor)];
  }
  return n > 1 ? [n] : [];
}

export const isPrime = (n) => Number.isInteger(n) && listPrimeFactors(n).length === 1;

export function listDivisors(n) {
  const divisors = new Set();
  for (let divisor = 1; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) divisors.add(divisor).add(n / divisor);
  }
  return [...divisors].sort((a, b) => a - b);
}

import { gcd, isClose, isWhole } from './arithmetic.js';

const MAX_DENOMINATOR = 100_000;
const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 8 });
const centsFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 8,
});

const formatSign = (value) => (value < 0 && !isClose(value, 0) ? '−' : '');

/** 1234.5 gives "1,234.5" and -2 gives "−2". */
export const formatNumber = (value) => formatSign(value) + decimalFormat.format(Math.abs(value));

/** 1200 gives "$1,200" and 4.5 gives "$4.50". */
export function formatMoney(value) {
  const format = isWhole(value) ? decimalFormat : centsFormat;
  return `${formatSign(value)}$${format.format(Math.abs(value))}`;
}

/** 12.5 gives "12.5%". */
export const formatPercent = (value) => `${formatNumber(value)}%`;

function findDenominator(value) {
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator++) {
    if (Math.abs(value * denominator - Math.round(value * denominator)) < 1e-8) return denominator;
  }
  throw new Error(`${value} is not a fraction with a denominator up to ${MAX_DENOMINATOR}`);
}

/** 0.375 gives "3/8" and 2 gives "2". */
export function formatFraction(value) {
  const denominator = findDenominator(value);
  const numerator = formatNumber(Math.round(value * denominator));
  return denominator === 1 ? numerator : `${numerator}/${formatNumber(denominator)}`;
}

/** 1.5 gives "3 : 2"; (6, 4, 2) gives "3 : 2 : 1". */
export function formatRatio(...terms) {
  if (terms.length === 1) {
    const denominator = findDenominator(terms[0]);
    return formatRatio(Math.round(terms[0] * denominator), denominator);
  }
  const divisor = terms.reduce((a, b) => gcd(a, b));
  return terms.map((term) => formatNumber(term / divisor)).join(' : ');
}

function formatMultiple(coefficient, symbol) {
  const [numerator, denominator] = formatFraction(coefficient).split('/');
  return `${numerator.replace(/^(−?)1$/, '$1')}${symbol}${denominator ? `/${denominator}` : ''}`;
}

/** Formats a value whose square is rational: Math.sqrt(18) gives "3√2". */
export function formatRadical(value) {
  const denominator = findDenominator(value ** 2);
  let radicand = Math.round(value ** 2 * denominator) * denominator;
  for (let factor = 2; factor * factor <= radicand; factor++) {
    while (radicand % (factor * factor) === 0) radicand /= factor * factor;
  }
  if (radicand <= 1) return formatFraction(value);
  return formatMultiple(value / Math.sqrt(radicand), `√${radicand}`);
}

/** 1.5 * Math.PI gives "3π/2". */
export const formatPi = (value) => formatMultiple(value / Math.PI, 'π');

const SUPERSCRIPTS = Object.fromEntries(
  [...'0123456789-+abkmnxy'].map((character, index) => [character, '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁺ᵃᵇᵏᵐⁿˣʸ'[index]]),
);

/** (2, 10) gives "2¹⁰" and (3, 'n+1') gives "3ⁿ⁺¹". */
export function formatPower(base, exponent) {
  const characters = [...String(exponent)].map((character) => SUPERSCRIPTS[character]);
  if (characters.includes(undefined)) throw new Error(`exponent "${exponent}" needs TeX`);
  return `${base}${characters.join('')}`;
}

/** ([1, 'x²'], [-3, 'x'], [4, '']) gives "x² − 3x + 4". Zero terms are omitted. */
export function formatTerms(...terms) {
  const parts = terms
    .filter(([coefficient]) => coefficient !== 0)
    .map(([coefficient, symbol = ''], index) => {
      const magnitude = Math.abs(coefficient);
      const term = (magnitude === 1 && symbol ? '' : formatNumber(magnitude)) + symbol;
      if (index === 0) return formatSign(coefficient) + term;
      return `${coefficient < 0 ? '−' : '+'} ${term}`;
    });
  return parts.join(' ') || '0';
}

/** (1, 'hour') gives "1 hour" and (3, 'hour') gives "3 hours". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const NUMERAL_CHOICES = [
  ['000', 'None'],
  ['100', 'I only'],
  ['010', 'II only'],
  ['001', 'III only'],
  ['110', 'I and II only'],
  ['101', 'I and III only'],
  ['011', 'II and III only'],
  ['111', 'I, II, and III'],
];

/** (true, false, true) gives the choice "I and III only", valued for the exam's usual order. */
export function createNumeralChoice(...flags) {
  const pattern = flags.map((flag) => (flag ? 1 : 0)).join('');
  const value = NUMERAL_CHOICES.findIndex(([candidate]) => candidate === pattern);
  return { text: NUMERAL_CHOICES[value][1], value };
}

// The helpers that question families import as '@ascentile/content/authoring'.
export { mean, sum } from '@ascentile/rules/collections';
export * from './arithmetic.js';
export * from './enumeration.js';
export * from './formatting.js';
export * from './shapes.js';

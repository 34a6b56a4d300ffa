// Compiles a Data Sufficiency family, computing each key by enumerating the family's cases.
import { groupBy, sortBy, sumBy } from '@ascentile/rules/collections';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { z } from 'zod';
import { formatNumber } from '../authoring/formatting.js';
import { assembleQuestion, figureSchema, MAX_VARIANT_COUNT } from './question.js';
import { compileEach, difficultySchema, hashText, parseSource, textSchema } from './sources.js';

const CHOICES = [
  'Statement (1) alone is sufficient, but (2) alone is not.',
  'Statement (2) alone is sufficient, but (1) alone is not.',
  'The two together are sufficient, but neither alone is.',
  'Each statement alone is sufficient.',
  'The two together are still not sufficient.',
];

const ELIMINATIONS = {
  A: '**(B)** and **(D)** need (2) to be sufficient. **(C)** and **(E)** miss that (1) settles it alone.',
  B: '**(A)** and **(D)** need (1) to be sufficient. **(C)** and **(E)** miss that (2) settles it alone.',
  C: '**(A)**, **(B)** and **(D)** need one statement to work alone. **(E)** stops before combining them.',
  D: '**(A)** and **(B)** each overlook a statement that works. **(C)** and **(E)** overlook both.',
  E: '**(A)**, **(B)** and **(D)** need one statement to work alone. **(C)** misses that two answers survive both.',
};

const statementSchema = z.strictObject({ text: textSchema, holds: z.custom(), reason: textSchema });

const variantSchema = z.strictObject({
  pair: z.tuple([z.string(), z.string()]),
  key: z.enum(CHOICE_LETTERS),
  together: textSchema.optional(),
  trap: textSchema.optional(),
  difficulty: difficultySchema.optional(),
});

const familySchema = z.strictObject({
  difficulty: difficultySchema,
  stem: textSchema,
  figure: figureSchema.optional(),
  approach: textSchema,
  listCases: z.function(),
  getAnswer: z.custom(),
  describeCase: z.function(),
  format: z.function().optional(),
  statements: z.record(z.string(), statementSchema),
  variants: z.array(variantSchema).min(1).max(MAX_VARIANT_COUNT),
});

const roundAnswer = (answer) => (typeof answer === 'number' ? Math.round(answer * 1e7) : answer);

/** Short, small numbers make the most readable counterexamples. */
function measureComplexity({ values, answer }) {
  const numbers = [...Object.values(values).flat(), answer].filter(Number.isFinite);
  return sumBy(numbers, (number) => String(number).length + Math.log10(1 + Math.abs(number)) / 10);
}

function findSimplest(cases) {
  return cases.reduce((best, next) =>
    measureComplexity(next) < measureComplexity(best) ? next : best,
  );
}

/** Returns null if `cases` agree on the answer, or else two simple cases that disagree. */
function findCounterexamples(cases) {
  const groups = [...groupBy(cases, ({ answer }) => roundAnswer(answer)).values()];
  return groups.length === 1
    ? null
    : sortBy(groups.map(findSimplest), measureComplexity).slice(0, 2);
}

function formatVerdict({ describeCase, format = formatNumber }, counterexamples) {
  if (!counterexamples) return 'Sufficient.';
  const [first, second] = counterexamples.map(({ values, answer }) => {
    const yesOrNo = answer ? 'yes' : 'no';
    const text = typeof answer === 'boolean' ? yesOrNo : answer;
    return `${describeCase(values)} (answer: ${typeof text === 'number' ? format(text) : text})`;
  });
  return `Two cases fit: ${first}, and ${second}. Not sufficient.`;
}

function evaluateStatements(family) {
  const allCases = family
    .listCases()
    .map((values) => ({ values, answer: family.getAnswer(values) }));
  if (new Set(allCases.map(({ answer }) => roundAnswer(answer))).size < 2) {
    throw new Error('listCases() must allow more than one answer before any statement is applied');
  }
  const entries = Object.entries(family.statements).map(([name, statement]) => {
    const cases = allCases.filter(({ values }) => statement.holds(values));
    if (cases.length === 0) throw new Error(`statement "${name}" holds in no case`);
    return [name, { ...statement, cases, counterexamples: findCounterexamples(cases) }];
  });
  return new Map(entries);
}

function computeKey(isFirstSufficient, isSecondSufficient, isPairSufficient) {
  if (isFirstSufficient) return isSecondSufficient ? 'D' : 'A';
  if (isSecondSufficient) return 'B';
  return isPairSufficient ? 'C' : 'E';
}

function compileVariant(family, statements, variant, ids) {
  const [first, second] = variant.pair.map((name) => {
    if (!statements.has(name)) throw new Error(`statement "${name}" is not defined`);
    return statements.get(name);
  });
  const sharedCases = first.cases.filter(({ values }) => second.holds(values));
  if (sharedCases.length === 0)
    throw new Error(`statements ${variant.pair.join(' and ')} contradict each other`);
  const counterexamples = findCounterexamples(sharedCases);
  const verdicts = [first.counterexamples, second.counterexamples, counterexamples].map((cases) =>
    formatVerdict(family, cases),
  );
  const key = computeKey(!first.counterexamples, !second.counterexamples, !counterexamples);
  if (key !== variant.key) {
    throw new Error(`key is ${variant.key} but enumeration gives ${key}: ${verdicts.join(' / ')}`);
  }
  const needsBoth = key === 'C' || key === 'E';
  if (needsBoth && !variant.together) throw new Error(`key ${key} requires "together"`);
  const paragraphs = [
    family.approach,
    `**(1)** ${first.reason} ${verdicts[0]}`,
    `**(2)** ${second.reason} ${verdicts[1]}`,
    needsBoth && `**Together:** ${variant.together} ${verdicts[2]}`,
    variant.trap,
    ELIMINATIONS[key],
  ];
  return assembleQuestion({
    ...ids,
    difficulty: variant.difficulty ?? family.difficulty,
    stem: `${family.stem}\n\n(1) ${first.text}\n\n(2) ${second.text}`,
    figure: family.figure,
    choices: CHOICES,
    correctIndex: CHOICE_LETTERS.indexOf(key),
    paragraphs: paragraphs.filter(Boolean),
  });
}

export function compileDataSufficiency(source, familyId) {
  const family = parseSource(familySchema, source);
  const statements = evaluateStatements(family);
  // Authors list variants from key A to E, so an id by position would order questions by key.
  const getId = ({ pair }) => `${familyId}.${hashText(`${familyId} ${pair}`).toString(36)}`;
  return compileEach(
    family.variants,
    (variant) => `${getId(variant)} (${variant.pair.join(', ')})`,
    (variant) => compileVariant(family, statements, variant, { id: getId(variant), familyId }),
  );
}

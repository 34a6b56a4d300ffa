// The source schema and the exhibits of each Integrated Reasoning format.
import { BLANK_MARKER } from '@ascentile/rules/examFormat';
import { z } from 'zod';
import { difficultySchema, slugSchema, textSchema } from './sources.js';

// These limits keep an exhibit legible on a phone 320 points wide.
const MAX_COLUMN_COUNT = 5;
const MAX_CATEGORY_CHARACTERS = 36;
const MAX_SOURCE_TITLE_LENGTH = 10;

const functionSchema = z.custom((value) => typeof value === 'function', 'must be a function');
const optionsSchema = z.array(textSchema);
const partSchema = z.strictObject({ text: textSchema, answer: textSchema, reason: textSchema });
const computedPartSchema = partSchema.extend({ compute: functionSchema });
const questionSchema = z.strictObject({
  difficulty: difficultySchema,
  stem: textSchema,
  solution: textSchema,
});

const multiSourceSchema = z.strictObject({
  sources: z
    .array(z.strictObject({ title: textSchema.max(MAX_SOURCE_TITLE_LENGTH), text: textSchema }))
    .min(2)
    .max(3),
  questions: z
    .array(
      questionSchema
        .extend({
          id: slugSchema,
          options: optionsSchema,
          parts: z.array(
            partSchema.extend({ text: textSchema.default(''), compute: functionSchema.optional() }),
          ),
        })
        .refine(
          ({ parts, options }) =>
            (parts.length === 3 && options.length === 2) ||
            (parts.length === 1 && options.length === 5),
          'must have 3 parts with 2 options, or 1 part with 5',
        ),
    )
    .min(3),
});

const tableSchema = questionSchema
  .extend({
    intro: textSchema,
    columns: z.record(z.string(), textSchema),
    rows: z.array(z.array(z.union([textSchema, z.number()])).max(MAX_COLUMN_COUNT)).min(6),
    options: optionsSchema.length(2),
    parts: z.array(computedPartSchema).length(3),
  })
  .refine(
    ({ columns, rows }) => rows.every((row) => row.length === Object.keys(columns).length),
    'every row must have one cell for each column',
  );

const isOnAxis = (ticks, value) => value >= ticks[0] && value <= ticks.at(-1);
const ticksSchema = z.array(z.number()).min(3).max(11);
const axesSchema = z.strictObject({ xLabel: textSchema, yLabel: textSchema, yTicks: ticksSchema });
const createSeriesSchema = (fields) =>
  z
    .array(z.strictObject({ name: textSchema, ...fields }))
    .min(1)
    .max(2);

const categoryChartSchema = axesSchema
  .extend({
    type: z.enum(['bar', 'line']),
    categories: z
      .array(textSchema)
      .refine((names) => names.join('').length <= MAX_CATEGORY_CHARACTERS, 'names are too long'),
    series: createSeriesSchema({ values: z.array(z.number()) }),
  })
  .refine(
    ({ categories, series, yTicks }) =>
      series.every(
        ({ values }) =>
          values.length === categories.length && values.every((value) => isOnAxis(yTicks, value)),
      ),
    'every series must have one value within yTicks for each category',
  );

const scatterChartSchema = axesSchema
  .extend({
    type: z.literal('scatter'),
    xTicks: ticksSchema,
    series: createSeriesSchema({ points: z.array(z.tuple([z.number(), z.number()])) }),
  })
  .refine(
    ({ series, xTicks, yTicks }) =>
      series
        .flatMap(({ points }) => points)
        .every(([x, y]) => isOnAxis(xTicks, x) && isOnAxis(yTicks, y)),
    'every point must be within xTicks and yTicks',
  );

const graphicSchema = questionSchema.extend({
  intro: textSchema,
  chart: z.discriminatedUnion('type', [categoryChartSchema, scatterChartSchema]),
  stem: textSchema.default('Complete each statement so that it is most accurate.'),
  parts: z
    .array(
      computedPartSchema.extend({
        text: textSchema.includes(BLANK_MARKER),
        options: optionsSchema.min(3).max(5),
      }),
    )
    .length(2),
});

const twoPartSchema = questionSchema.extend({
  intro: textSchema,
  options: optionsSchema.min(5).max(6),
  parts: z.array(partSchema).length(2),
  holds: functionSchema.optional(),
});

const createIntro = ({ intro }) => ({ kind: 'text', text: intro });

function listRowObjects({ columns, rows }) {
  const keys = Object.keys(columns);
  return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])));
}

/** By directory name. `getData` returns the argument of each part's `compute`. */
export const REASONING_FORMATS = {
  'multi-source': {
    type: 'MSR',
    schema: multiSourceSchema,
    listExhibits: ({ sources }) => sources.map((source) => ({ kind: 'source', ...source })),
  },
  table: {
    type: 'TA',
    schema: tableSchema,
    listExhibits: (source) => [
      createIntro(source),
      { kind: 'table', columns: Object.values(source.columns), rows: source.rows },
    ],
    getData: listRowObjects,
  },
  graphic: {
    type: 'GI',
    schema: graphicSchema,
    listExhibits: (source) => [createIntro(source), { kind: 'chart', ...source.chart }],
    getData: ({ chart }) => chart.series.map(({ values, points }) => values ?? points),
  },
  'two-part': {
    type: 'TPA',
    schema: twoPartSchema,
    listExhibits: (source) => [createIntro(source)],
  },
};

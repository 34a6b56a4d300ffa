// The source format of a lesson's diagrams. Coordinates are screen points from the top left.
import { z } from 'zod';
import { textSchema } from './sources.js';

const MAX_WIDTH = 300;
const MAX_HEIGHT = 280;

/** YAML parses an unquoted `12` as a number. */
export const scalarTextSchema = z.union([textSchema, z.number().transform(String)]);

const point = z.tuple([z.number(), z.number()]);
const length = z.number().positive();
const flag = z.boolean().default(false);
const color = z.enum(['ink', 'teal', 'blue', 'green', 'red', 'amber']).default('ink');

const defineShape = (name, fields) => z.strictObject({ shape: z.literal(name), color, ...fields });

const shapeSchema = z.discriminatedUnion('shape', [
  defineShape('line', {
    points: z.array(point).min(2),
    arrow: z.enum(['end', 'both']).optional(),
    dashed: flag,
    thick: flag,
  }),
  defineShape('polygon', { points: z.array(point).min(3), dashed: flag, shaded: flag }),
  defineShape('circle', { at: point, radius: length, dashed: flag, shaded: flag }),
  defineShape('arc', { at: point, radius: length, from: z.number(), to: z.number(), shaded: flag }),
  defineShape('rightAngle', { points: z.tuple([point, point, point]) }),
  defineShape('dot', { at: point, open: flag }),
  defineShape('label', {
    at: point,
    text: scalarTextSchema,
    anchor: z.enum(['start', 'middle', 'end']).default('middle'),
    bold: flag,
  }),
  defineShape('box', {
    at: point,
    size: z.tuple([length, length]),
    text: scalarTextSchema.optional(),
    bold: flag,
  }),
  defineShape('numberLine', {
    at: point,
    length,
    labels: z.array(z.union([z.literal(''), scalarTextSchema])).min(2),
  }),
]);

export const shapesSchema = z.array(shapeSchema).min(1);

export const diagramSchema = z.strictObject({
  alt: textSchema,
  size: z.tuple([z.int().positive().max(MAX_WIDTH), z.int().positive().max(MAX_HEIGHT)]),
  shapes: shapesSchema,
});

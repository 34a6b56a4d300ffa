// Reads tests and their items in the shape that the rules take.
import { createNotFoundError } from '../../server/errors.js';

/** Returns `row` with each Date as epoch milliseconds. */
export function convertDates(row) {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [
      field,
      value instanceof Date ? value.getTime() : value,
    ]),
  );
}

export async function getOwnTest({ models }, userId, testId, transaction) {
  const where = { id: testId, userId };
  const row = await models.PracticeTest.findOne({ where, raw: true, transaction });
  if (!row) throw createNotFoundError('test');
  return convertDates(row);
}

export function listItems({ models }, where, transaction) {
  return models.TestItem.findAll({ where, order: ['sectionId', 'number'], raw: true, transaction });
}

export const isAnswered = ({ responses }) => responses !== null;

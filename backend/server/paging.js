// Keyset paging, which costs the same however many rows come before a page.
import { Op } from 'sequelize';
import { z } from 'zod';
import { instantSchema } from './validation.js';

const LIST_PAGE_SIZE = 30;
const CHANGE_PAGE_SIZE = 100;

/** A counter in a query string. */
export const counterSchema = z.coerce.number().pipe(z.int32().min(0)).default(0);

export const changeQuerySchema = z.object({ cursor: counterSchema });

/** The query of a list that has `viewNames`. The first is the default. */
export const createListQuerySchema = (viewNames) =>
  z
    .object({
      view: z.enum(viewNames).default(viewNames[0]),
      afterTime: instantSchema.refine((time) => time >= '1970', 'Is too early.').optional(),
      afterId: z.guid().optional(),
    })
    .refine(({ afterTime, afterId }) => Boolean(afterTime) === Boolean(afterId), {
      path: ['afterId'],
      error: 'Must be given together with afterTime.',
    });

/**
 * Returns `rows` in the order of `timeField`, and `next`, which is the `{ afterTime, afterId }` of
 * the following page or null. Other `options` go to findAll.
 */
export async function findListPage(Model, options, { afterTime, afterId }) {
  const { where, timeField, direction, pageSize = LIST_PAGE_SIZE, ...findOptions } = options;
  const [atOrAfter, after] = direction === 'ASC' ? [Op.gte, Op.gt] : [Op.lte, Op.lt];
  const afterLastRow = {
    [timeField]: { [atOrAfter]: afterTime },
    [Op.or]: [{ [timeField]: { [after]: afterTime } }, { id: { [after]: afterId } }],
  };
  const found = await Model.findAll({
    raw: true,
    ...findOptions,
    where: afterId ? { [Op.and]: [where, afterLastRow] } : where,
    order: [timeField, 'id'].map((field) => [field, direction]),
    limit: pageSize + 1,
  });
  const rows = found.slice(0, pageSize);
  if (found.length === rows.length) return { rows, next: null };
  return { rows, next: { afterTime: rows.at(-1)[timeField], afterId: rows.at(-1).id } };
}

/** Returns one learner's `rows` that changed after `cursor`, the new `cursor`, and `more`. */
export async function findChangePage(Model, where, cursor) {
  const lastChangeId = (await Model.max('changeId', { where })) ?? 0;
  if (cursor === lastChangeId) return { rows: [], cursor, more: false };
  // A cursor that is ahead of this database means that it was restored from a backup.
  const startId = cursor > lastChangeId ? 0 : cursor;
  const rows = await Model.findAll({
    where: { ...where, changeId: { [Op.gt]: startId } },
    order: ['changeId'],
    limit: CHANGE_PAGE_SIZE,
    raw: true,
  });
  return { rows, cursor: rows.at(-1)?.changeId ?? 0, more: rows.length === CHANGE_PAGE_SIZE };
}

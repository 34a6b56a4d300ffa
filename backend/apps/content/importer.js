import { createHash } from 'node:crypto';
import { chunk } from '@ascentile/rules/collections';
import { readPack } from './pack.js';

const ROWS_PER_STATEMENT = 500;

// A topic's version changes exactly when its download does.
const REFRESH_TOPICS = `
  UPDATE topics SET question_count = summary.question_count, version = summary.version
  FROM (
    SELECT topics.id, count(*) FILTER (WHERE is_question) AS question_count,
      md5(coalesce(string_agg(item.checksum, '' ORDER BY item.checksum), '')) AS version
    FROM topics LEFT JOIN (
      SELECT topic_id, true AS is_question, concat(questions.checksum, passages.checksum) AS checksum
      FROM questions LEFT JOIN passages ON passages.id = passage_id
      WHERE NOT questions.retired AND NOT reserved
      UNION ALL
      SELECT topic_id, false, checksum FROM lessons WHERE NOT retired
    ) item ON item.topic_id = topics.id
    GROUP BY topics.id
  ) summary
  WHERE topics.id = summary.id AND topics.version <> summary.version`;

const computeChecksum = (row) =>
  createHash('sha256').update(JSON.stringify(row)).digest('base64url');

async function importTable(Model, { fileName, rows }, transaction) {
  const stored = await Model.findAll({
    attributes: ['id', 'checksum'],
    where: { retired: false },
    raw: true,
    transaction,
  });
  const storedChecksums = new Map(stored.map(({ id, checksum }) => [id, checksum]));
  const changedRows = rows
    .map((row) => ({ ...row, checksum: computeChecksum(row), retired: false }))
    .filter(({ id, checksum }) => storedChecksums.get(id) !== checksum);
  for (const batch of chunk(changedRows, ROWS_PER_STATEMENT)) {
    const fields = Object.keys(batch[0]);
    await Model.bulkCreate(batch, {
      fields,
      updateOnDuplicate: fields,
      returning: false,
      transaction,
    });
  }
  const packIds = new Set(rows.map(({ id }) => id));
  const retiredIds = [...storedChecksums.keys()].filter((id) => !packIds.has(id));
  await Model.update({ retired: true }, { where: { id: retiredIds }, transaction });
  return {
    fileName,
    rowCount: rows.length,
    writtenCount: changedRows.length,
    retiredCount: retiredIds.length,
  };
}

/** Loads the pack in `directory`, all or nothing. Rows that it no longer holds are retired. */
export async function importPack({ database, models }, directory, packTables) {
  const tables = await readPack(directory, packTables);
  return database.transaction(async (transaction) => {
    await database.query(`SELECT pg_advisory_xact_lock(hashtext('import_pack'))`, { transaction });
    const results = [];
    for (const table of tables) {
      results.push(await importTable(models[table.model].unscoped(), table, transaction));
    }
    await database.query(REFRESH_TOPICS, { transaction });
    return results;
  });
}

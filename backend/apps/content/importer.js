import { createHash } from 'node:crypto';
import { chunk } from '@ascentile/rules/collections';
import { readPack } from './pack.js';

const DEFAULT_BATCH_SIZE = 500;

// A lesson's size includes its images and video.
const REFRESH_LESSONS = `
  UPDATE lessons SET byte_size = summary.byte_size
  FROM (
    SELECT id, octet_length(steps::text) + (
      SELECT coalesce(sum(byte_size), 0) FROM media_files
      WHERE id IN (SELECT step ->> 'mediaId' FROM jsonb_array_elements(steps) step)
    ) AS byte_size
    FROM lessons
  ) summary
  WHERE lessons.id = summary.id AND lessons.byte_size <> summary.byte_size`;

// A topic's version changes exactly when its download does.
const REFRESH_TOPICS = `
  WITH pool AS (SELECT * FROM questions WHERE NOT retired AND NOT reserved),
  item AS (
    SELECT topic_id, true AS is_question, checksum, octet_length(to_json(pool)::text) AS byte_size
    FROM pool
    UNION ALL
    SELECT topic_id, false, checksum, octet_length(to_json(passages)::text)
    FROM passages JOIN (SELECT DISTINCT topic_id, passage_id AS id FROM pool) used USING (id)
    UNION ALL
    SELECT topic_id, false, concat(checksum, byte_size), byte_size FROM lessons WHERE NOT retired
  ),
  summary AS (
    SELECT topics.id, count(*) FILTER (WHERE is_question) AS question_count,
      coalesce(sum(item.byte_size), 0) AS byte_size,
      md5(coalesce(string_agg(item.checksum, '' ORDER BY item.checksum), '')) AS version
    FROM topics LEFT JOIN item ON item.topic_id = topics.id
    GROUP BY topics.id
  )
  UPDATE topics
  SET question_count = summary.question_count, byte_size = summary.byte_size, version = summary.version
  FROM summary WHERE topics.id = summary.id AND topics.version <> summary.version`;

const computeChecksum = (row) =>
  createHash('sha256').update(JSON.stringify(row)).digest('base64url');

async function importTable(Model, { fileName, rows, batchSize = DEFAULT_BATCH_SIZE }, transaction) {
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
  for (const batch of chunk(changedRows, batchSize)) {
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
    await database.query(REFRESH_LESSONS, { transaction });
    await database.query(REFRESH_TOPICS, { transaction });
    return results;
  });
}

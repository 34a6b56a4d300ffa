import { readDocument, writeDocument } from './documents.js';

/**
 * Follows a feed of `{ cursor, more, ... }` pages from the cursor stored under `cursorKey`.
 * `savePage(sql, page)` runs in the transaction that advances the cursor. A cursor that moves
 * backward means that the server was restored from a backup, so `clearRows(sql)` runs first.
 */
export async function pullChangeFeed(database, { cursorKey, fetchPage, savePage, clearRows }) {
  let page;
  do {
    const cursor = (await database.read((sql) => readDocument(sql, cursorKey))) ?? 0;
    page = await fetchPage(cursor);
    if (page.cursor === cursor) return;
    await database.write(async (sql) => {
      if (page.cursor < cursor) await clearRows(sql);
      await savePage(sql, page);
      await writeDocument(sql, cursorKey, page.cursor);
    });
  } while (page.more);
}

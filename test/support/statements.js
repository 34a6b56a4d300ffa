/** Returns how many SQL statements `server` runs during `task`. */
export async function countStatements({ context: { database } }, task) {
  let statementCount = 0;
  database.addHook('beforeQuery', 'countStatements', () => {
    statementCount++;
  });
  await task();
  database.removeHook('beforeQuery', 'countStatements');
  return statementCount;
}

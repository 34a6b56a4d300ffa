// Sequelize runs a transaction's own afterCommit hooks even when the commit fails, so events and
// mail use these functions instead.

const callbacksByTransaction = new WeakMap();

/** Like `database.transaction(task)`, and lets `task` call runAfterCommit. */
export async function runTransaction(database, task) {
  const callbacks = [];
  const result = await database.transaction((transaction) => {
    callbacksByTransaction.set(transaction, callbacks);
    return task(transaction);
  });
  for (const callback of callbacks) callback();
  return result;
}

/** Runs `callback` only if `transaction`, which must come from runTransaction, commits. */
export function runAfterCommit(transaction, callback) {
  callbacksByTransaction.get(transaction).push(callback);
}

import { AsyncLocalStorage } from "node:async_hooks";

/**
 * Fails any query that is made during a transaction without being given it. Such a query sees neither the
 * transaction's writes nor its locks, and under load it waits for a pool that those transactions have emptied.
 */
export function keepTransactionsToOneConnection(db) {
    const inTransaction = new AsyncLocalStorage();
    const { transaction } = db;
    db.transaction = (work) => transaction((current) => inTransaction.run(true, work, current));
    db.sequelize.addHook("beforePoolAcquire", () => {
        if (inTransaction.getStore()) throw new Error("A query inside a transaction was not given it.");
    });
}

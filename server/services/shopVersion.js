/**
 * Runs one write to a shop, alone and in one transaction. `work` is handed the `write`:
 * `{ tx, shopId, userId, version, now }`. Because writes commit in version order, the version is
 * a safe cursor for "what changed since".
 */
export function writeToShop({ db, now }, { shopId, userId }, work) {
  return db.transaction(async (tx) => {
    const { version } = await tx.row(
      'UPDATE shops SET version = version + 1 WHERE id = $1 RETURNING version',
      [shopId],
    );
    return work({ tx, shopId, userId, version, now: now() });
  });
}

/** Runs `sql` with the shop as $1 and the version to start after as $2. */
export async function changesSince(db, shopId, since, sql) {
  // Read first: a write that lands in between is then sent twice, and never missed.
  const { version } = await db.row('SELECT version FROM shops WHERE id = $1', [shopId]);
  // A cursor from the future was given by a database that has since been rolled back.
  const after = since === undefined || Number(since) > version ? -1 : Number(since);
  return {
    rows: after === version ? [] : await db.rows(sql, [shopId, after]),
    cursor: String(version),
  };
}

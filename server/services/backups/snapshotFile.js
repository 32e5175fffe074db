/**
 * A snapshot is gzipped JSON, one value a line: a header, then `{ table, rows }` for up to 250
 * rows at a time, then `{ end: true }`. Rows carry the database's column names.
 */
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { againstRule } from '../Refusal.js';

const FORMAT = 'corktally-backup';
const FORMAT_VERSION = 1;
const ROWS_PER_LINE = 250;

/** In foreign-key order. diffSnapshot relies on batches and sales preceding sale_lines. */
const TABLES = [
  'products',
  'stock_levels',
  'stock_batches',
  'sales',
  'sale_lines',
  'stock_counts',
  'stock_movements',
];
const LAST_LINE = '{"end":true}';

const pathOf = ({ backupDir }, { id, shopId }) => join(backupDir, `${shopId}.${id}.jsonl.gz`);

export const deleteSnapshot = (settings, backup) => rm(pathOf(settings, backup), { force: true });

/** Streams the shop, as `tx` sees it, to the backup's file. Resolves to the file's size. */
export async function writeSnapshot(tx, settings, backup) {
  async function* lines() {
    const { id, shopId, createdAt } = backup;
    yield `${JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, id, shopId, createdAt })}\n`;
    for (const table of TABLES) {
      await tx.rows(
        `DECLARE snapshot NO SCROLL CURSOR FOR
         SELECT row_to_json(t)::text AS json FROM ${table} t WHERE shop_id = $1`,
        [shopId],
      );
      for (;;) {
        const rows = await tx.rows(`FETCH ${ROWS_PER_LINE} FROM snapshot`);
        if (rows.length === 0) break;
        yield `{"table":"${table}","rows":[${rows.map((row) => row.json).join()}]}\n`;
      }
      await tx.rows('CLOSE snapshot');
    }
    yield `${LAST_LINE}\n`;
  }

  const path = pathOf(settings, backup);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await pipeline(
      lines,
      createGzip({ level: 3 }),
      createWriteStream(path, { mode: 0o600, flush: true }),
    );
  } catch (error) {
    await deleteSnapshot(settings, backup);
    throw error;
  }
  return (await stat(path)).size;
}

/** Yields `{ table, rows }` in the order of TABLES. A corrupt or truncated file throws, possibly at its end. */
export async function* readSnapshot({ settings, log }, backup) {
  const lines = split('\n');
  const unzip = createGunzip({ chunkSize: 128 * 1024 });
  // A failure anywhere in the pipeline also reaches the loop below, through its last stream.
  pipeline(createReadStream(pathOf(settings, backup)), unzip, lines).catch((error) =>
    lines.destroy(error),
  );
  try {
    let previousLine;
    for await (const line of lines) {
      if (previousLine === undefined) requireHeader(JSON.parse(line), backup);
      else if (line !== LAST_LINE) yield parseTableLine(line);
      previousLine = line;
    }
    if (previousLine !== LAST_LINE)
      throw new Error(`File is truncated: expected last line ${LAST_LINE}`);
  } catch (error) {
    log.error(`Backup ${backup.id} cannot be read: ${error.message}`);
    throw againstRule(
      'backup_damaged',
      'This backup is damaged, so nothing was changed. Try another one',
    );
  }
}

function requireHeader(header, backup) {
  const expected = { format: FORMAT, version: FORMAT_VERSION, id: backup.id };
  for (const [field, value] of Object.entries(expected)) {
    if (header[field] !== value)
      throw new Error(`Header field ${field} is ${header[field]}, expected ${value}`);
  }
}

function parseTableLine(line) {
  const { table, rows } = JSON.parse(line);
  // A restore interpolates `table` into SQL.
  if (!TABLES.includes(table)) throw new Error(`Unknown table ${JSON.stringify(table)}`);
  return { table, rows };
}

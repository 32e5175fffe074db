/** Finds and creates databases on the PostgreSQL server that DATABASE_URL names. */
import 'dotenv/config';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openDatabase } from '../server/config/database.js';

const NO_SUCH_DATABASE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/corktally_dev';

const urlOf = (name) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;

async function runOn(url, sql) {
  const db = openDatabase(url, console);
  await db.rows(sql).finally(db.close);
}

const createDatabase = (name) =>
  runOn(urlOf('postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)}`);

function explain(error) {
  throw new Error(
    `Cannot use PostgreSQL (${error.message || error.code}).\n` +
      'Start it, and set DATABASE_URL in the environment or in .env to a user who may create databases:\n' +
      '  DATABASE_URL=postgres://user:password@localhost:5432/corktally_dev',
  );
}

export function ensureDevDatabase() {
  return runOn(DEV_DATABASE_URL, 'SELECT')
    .catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return createDatabase(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
    })
    .catch(explain);
}

/** An empty database for one test file or benchmark. */
export async function createScratchDatabase() {
  const name = `corktally_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(name).catch(explain);
  return {
    url: urlOf(name),
    drop: () => runOn(urlOf('postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

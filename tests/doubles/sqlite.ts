/** expo-sqlite on sql.js, which is real SQLite. */
import { readFileSync } from 'node:fs';

import type { Database, SqlJsStatic, SqlValue } from 'sql.js';

import { disk } from './disk';
import { isIos, lasting, native, onKill, storageStep } from './process';

let engine: SqlJsStatic;
let connection: Database | null = null;

export const stored = lasting(() => ({
  bytes: null as Uint8Array | null,
  /** Makes opening fail with this message. */
  openError: null as string | null,
}));

export async function loadEngine() {
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  engine = await require('sql.js/dist/sql-wasm.js')({ wasmBinary });
}

const connected = () => (connection ??= new engine.Database(stored.bytes?.slice()));

onKill(() => {
  if (!connection) return;
  // The savepoint begins a transaction if none is open, so that there is always one to roll back.
  connection.run('SAVEPOINT killed; ROLLBACK');
  stored.bytes = connection.export();
  connection.close();
  connection = null;
});

/** Exporting may reopen the connection, which forgets its pragmas. */
export function dump() {
  const pragmas = ['foreign_keys', 'secure_delete'].map(
    (name) => `PRAGMA ${name} = ${rows(`PRAGMA ${name}`)}`,
  );
  const bytes = connected().export();
  connected().run(pragmas.join(';'));
  return bytes;
}

export function load(bytes: Uint8Array) {
  if (connection) throw new Error('Load the database before it is opened, or after a kill.');
  stored.bytes = new Uint8Array(bytes);
}

export function rows(sql: string, params: SqlValue[] = []) {
  const statement = connected().prepare(sql, params);
  try {
    const found: SqlValue[][] = [];
    while (statement.step()) found.push(statement.get());
    return found;
  } finally {
    statement.free();
  }
}

const WRITES = /(^|;)\s*(insert|update|delete|replace|create|alter|drop|commit)\b/im;
/** What a small transaction's rollback journal takes. */
const JOURNAL_BYTES = 12_000;

function survives(sql: string) {
  if (!WRITES.test(sql)) return true;
  if (disk.freeBytes < JOURNAL_BYTES) throw new Error('Error code 13: database or disk is full');
  return storageStep(sql.trim().slice(0, 60));
}

/** iOS binds every number as a REAL, where Android and sql.js bind a whole one as an INTEGER. */
function asBound(sql: string, params: SqlValue[]) {
  let index = 0;
  return isIos ? sql.replace(/\?/g, () => (typeof params[index++] === 'number' ? '(? + 0.0)' : '?')) : sql;
}

function statementFor(sql: string) {
  let failed = false;
  return {
    executeForRawResultAsync: (params: SqlValue[]) =>
      native(() => {
        failed = true;
        const found = survives(sql) ? rows(asBound(sql, params), params) : [];
        failed = false;
        return { getAllAsync: () => native(() => found) };
      }),
    /** SQLite reports a failed statement a second time here. */
    finalizeAsync: () =>
      native(() => {
        if (failed) throw new Error('Error finalizing statement');
      }),
  };
}

/** Like the library, it hands out one connection however often it is called. */
export const openDatabaseAsync = () =>
  native(() => {
    if (stored.openError) throw new Error(stored.openError);
    connected();
    return {
      prepareAsync: (sql: string) => native(() => statementFor(sql)),
      execAsync: (sql: string) => native(() => void (survives(sql) && connected().exec(sql))),
    };
  });

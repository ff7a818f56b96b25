import { readFileSync } from 'node:fs';
import { createSqliteStorage } from '../../src/services/storage/sqliteStorage';
import { createNodeDatabase, type NodeDatabase } from './nodeDatabase';
import { launchTestApp } from './testApp';
import { enterEditor } from './typingFixtures';

/** The fixture of version 2 builds on that of version 1. */
const FIXTURE_NUMBERS = { 1: [1], 2: [1, 2], 3: [3] };

export const createStorage = (database: NodeDatabase) => createSqliteStorage(async () => database);

export function createFixtureDatabase(version: 1 | 2 | 3, extraSql = '') {
  const database = createNodeDatabase();
  for (const number of FIXTURE_NUMBERS[version]) {
    database.sqlite.exec(readFileSync(`test/fixtures/databaseVersion${number}.sql`, 'utf8'));
  }
  database.sqlite.exec(extraSql);
  return database;
}

export async function openFixture(database: NodeDatabase) {
  const app = await launchTestApp(createStorage(database));
  await app.stores.sessions.getState().openSession('session-1');
  return enterEditor(app);
}

export function countRows(database: NodeDatabase, table: string) {
  return database.sqlite.all(`SELECT * FROM ${table}`).length;
}

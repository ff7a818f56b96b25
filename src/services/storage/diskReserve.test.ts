import { createNodeDatabase } from '../../../test/support/nodeDatabase';
import { createSqliteStorage } from './sqliteStorage';

/** A disk on which every transaction fails until the reserve is released. */
function createFullDisk() {
  const database = createNodeDatabase();
  const reserve = { allocate: jest.fn(), release: jest.fn() };
  function fillDisk() {
    database.onStatement = (sql, phase) => {
      const isRefused = sql === 'COMMIT' && phase === 'before';
      if (isRefused && reserve.release.mock.calls.length === 0) throw new Error('disk is full');
    };
  }
  return { reserve, fillDisk, storage: createSqliteStorage(async () => database, reserve) };
}

it('allocates the reserve when the database opens', async () => {
  const { storage, reserve } = createFullDisk();

  await storage.listSessions();

  expect(reserve.allocate).toHaveBeenCalledTimes(1);
});

it('releases the reserve to delete a session', async () => {
  const { storage, fillDisk } = createFullDisk();
  await storage.listSessions();
  fillDisk();

  await expect(
    storage.applyWrites([{ kind: 'deleteSession', sessionId: 'a' }]),
  ).resolves.toBeUndefined();
});

it('keeps the reserve when another write fails', async () => {
  const { storage, reserve, fillDisk } = createFullDisk();
  await storage.listSessions();
  fillDisk();

  await expect(
    storage.applyWrites([{ kind: 'savePreference', key: 'a', value: 'b' }]),
  ).rejects.toThrow();
  expect(reserve.release).not.toHaveBeenCalled();
});

it('releases the reserve to migrate the database', async () => {
  const { storage, fillDisk } = createFullDisk();
  fillDisk();

  expect(await storage.listSessions()).toEqual([]);
});

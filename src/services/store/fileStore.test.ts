import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createNodeDatabase } from '../../../test/support/nodeDatabase';
import { createIncomingFile, readVersion1Text } from '../../../test/support/sessionFiles';
import { createDraft, createSeed } from '../../../test/support/sessionFixtures';
import {
  createTestApp,
  launchTestApp,
  listSources,
  listTitles,
  restartApp,
  type TestApp,
} from '../../../test/support/testApp';
import { createSqliteStorage } from '../storage/sqliteStorage';
import { LAST_BACKUP_KEY } from './fileStore';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) });
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const getSharedFile = ({ services }: TestApp) =>
  jest.mocked(services.sharing.shareFile).mock.lastCall![0];

const getNotice = ({ stores }: TestApp) => stores.files.getState().notice;

const openText = ({ stores }: TestApp, text: string) =>
  stores.files.getState().openFile(createIncomingFile(text));

/** The last of the sessions is open. */
async function launchWithSessions(...titles: string[]) {
  const storage = createMemoryStorage();
  const app = await launchTestApp(storage);
  const ids = titles.map((title) => {
    jest.advanceTimersByTime(1000);
    return app.stores.sessions.getState().createSession(createSeed(title, ['x']));
  });
  await app.stores.sessions.getState().flushWrites();
  return { app, storage, ids };
}

async function createBackup(app: TestApp) {
  await app.stores.files.getState().backUpSessions();
  return getSharedFile(app).content;
}

function addLine({ stores }: TestApp, source: string) {
  jest.advanceTimersByTime(1000);
  stores.editor.getState().dispatch({ type: 'commitDrafts', drafts: [createDraft(source)] });
}

describe('a shared session', () => {
  it('opens at once in another app', async () => {
    const { app, ids } = await launchWithSessions('A', 'B');
    await app.stores.files.getState().shareSession(ids[0]!);
    const other = createTestApp();

    expect(await openText(other, getSharedFile(app).content)).toBe(ids[0]);
    expect([listTitles(other), listSources(other)]).toEqual([['A'], ['0', 'x']]);
  });

  it('has the changes that could not be saved yet', async () => {
    const { app, storage, ids } = await launchWithSessions('A');
    storage.isFull = true;
    addLine(app, 'y + 7');

    await app.stores.files.getState().shareSession(ids[0]!);

    expect(getSharedFile(app).content).toContain('y + 7');
  });
});

describe('a file with a session that is here', () => {
  it('opens that session if it is identical', async () => {
    const { app, ids } = await launchWithSessions('A');

    expect(await openText(app, await createBackup(app))).toBe(ids[0]);
    expect(listTitles(app)).toEqual(['A']);
  });

  it('opens as a marked copy if it differs, and leaves the session as it is', async () => {
    const { app, ids } = await launchWithSessions('A');
    const text = await createBackup(app);
    addLine(app, 'y');

    await openText(app, text);

    expect(listSources(app)).toEqual(['0', 'x']);
    expect(listTitles(app)).toEqual(['A', 'Copy from a file: A']);
    await app.stores.sessions.getState().openSession(ids[0]!);
    expect(listSources(app)).toEqual(['0', 'x', 'y']);
  });

  it('makes one copy if it arrives twice', async () => {
    const { app } = await launchWithSessions('A');
    const text = await createBackup(app);
    addLine(app, 'y');

    await Promise.all([openText(app, text), openText(app, text)]);

    expect(listTitles(app)).toEqual(['A', 'Copy from a file: A']);
  });

  it('is compared with the stored sessions if it launched the app', async () => {
    const { app, storage } = await launchWithSessions('A');
    const text = await createBackup(app);
    addLine(app, 'y');
    await app.stores.sessions.getState().flushWrites();
    const launching = createTestApp({ storage });

    await openText(launching, text);

    expect(listTitles(launching)).toEqual(['A', 'Copy from a file: A']);
  });

  it('comes in as a copy if the session here cannot be read', async () => {
    const { app, storage } = await launchWithSessions('A', 'B');
    const text = await createBackup(app);
    jest.spyOn(storage, 'readSessions').mockResolvedValue([]);

    await openText(app, text);

    expect(listTitles(app)).toEqual(['B', 'Copy from a file: A', 'A']);
  });
});

it('says what became of the sessions of a backup', async () => {
  const { app, ids } = await launchWithSessions('A', 'B', 'C');
  const text = await createBackup(app);
  app.stores.sessions.getState().deleteSession(ids[0]!);
  addLine(app, 'y');

  await openText(app, text);

  expect(getNotice(app)?.message).toBe(
    'Added 2 sessions. 1 differed from yours and is marked as a copy. Skipped 1 session that you already had.',
  );
});

it('adds no session of a file whose last session is damaged', async () => {
  const app = createTestApp();

  await openText(app, readVersion1Text().replace('"x = 5"', '"x = = 5"'));

  expect(getNotice(app)).toMatchObject({
    tone: 'error',
    message: expect.stringMatching(/session 2/),
  });
  expect(listTitles(await restartApp(app))).toEqual([]);
});

it('adds all sessions or none, wherever the write fails', async () => {
  const sessionCounts = new Set<number>();
  for (let failingPoint = 1; failingPoint < 40; failingPoint += 1) {
    const database = createNodeDatabase();
    const app = await launchTestApp(createSqliteStorage(async () => database));
    let point = 0;
    database.onStatement = () => {
      if ((point += 1) === failingPoint) throw new Error('disk I/O error');
    };
    await openText(app, readVersion1Text());
    database.onStatement = () => {};
    sessionCounts.add(listTitles(await restartApp(app)).length);
  }

  expect(sessionCounts).toEqual(new Set([0, 2]));
});

it('goes on saving edits after a file did not fit', async () => {
  const { app, storage } = await launchWithSessions('A');
  storage.isFull = true;
  await openText(app, readVersion1Text());
  expect(getNotice(app)?.message).toMatch(/free some space and open the file again/);
  storage.isFull = false;

  addLine(app, 'y');

  const restarted = await restartApp(app);
  expect([listTitles(restarted), listSources(restarted)]).toEqual([['A'], ['0', 'x', 'y']]);
});

it('says so if a file cannot be read', async () => {
  const app = createTestApp();

  await app.stores.files
    .getState()
    .openFile({ readBytes: () => Promise.reject(new Error('EACCES')) });

  expect(getNotice(app)?.message).toMatch(/^This file couldn’t be read/);
});

describe('a backup', () => {
  const getBackupTime = ({ stores }: TestApp) =>
    stores.sessions.getState().preferences?.[LAST_BACKUP_KEY];

  it('holds every session of a long list', async () => {
    const titles = Array.from({ length: 101 }, (_, index) => `Sheet ${index}`);
    const { app } = await launchWithSessions(...titles);
    const other = createTestApp();

    await openText(other, await createBackup(app));

    expect(listTitles(other)).toEqual(titles.reverse());
  });

  it('is named by its date', async () => {
    const { app } = await launchWithSessions('A');

    await createBackup(app);

    expect(getSharedFile(app).fileName).toBe('Termwise-backup-2027-01-11.termwise');
  });

  it('has its time remembered', async () => {
    const { app } = await launchWithSessions('A');

    await createBackup(app);

    expect(getBackupTime(await restartApp(app))).toBe(new Date().toISOString());
  });

  it('does not count if the file could not be shared', async () => {
    const { app } = await launchWithSessions('A');
    jest.mocked(app.services.sharing.shareFile).mockRejectedValue(new Error('ENOSPC'));

    await createBackup(app);

    expect([getBackupTime(app), getNotice(app)?.tone]).toEqual([undefined, 'error']);
  });

  it('names a session that cannot be read, and holds the others', async () => {
    const { app, storage } = await launchWithSessions('A', 'B');
    jest.spyOn(storage, 'readSessions').mockResolvedValue([]);

    const text = await createBackup(app);

    expect(getNotice(app)?.message).toBe('The backup leaves out 1 session. “A” couldn’t be read.');
    expect(JSON.parse(text).sessions).toMatchObject([{ title: 'B' }]);
  });
});

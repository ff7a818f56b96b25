import { MAX_FILE_BYTE_COUNT } from '../../lib/sessionFile/format';
import { createIncomingFileService, type IncomingFile } from './incomingFileService';

const mockDevice = {
  linkingUrl: null as string | null,
  urlListeners: new Set<() => void>(),
  pickedUri: null as string | null,
  fileSize: 3 as number | null,
  readUris: [] as string[],
  deletedUris: [] as string[],
};

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockDevice.linkingUrl,
  clearInitialURL: () => (mockDevice.linkingUrl = null),
  addEventListener(_type: string, listener: () => void) {
    mockDevice.urlListeners.add(listener);
    return { remove: () => mockDevice.urlListeners.delete(listener) };
  },
}));

jest.mock('expo-file-system', () => {
  const File = jest.fn((uri: string) => ({
    size: mockDevice.fileSize,
    bytes: async () => (mockDevice.readUris.push(uri), new Uint8Array([1, 2, 3])),
    delete: () => mockDevice.deletedUris.push(uri),
  }));
  const pickFileAsync = async () => ({
    result: mockDevice.pickedUri === null ? null : { uri: mockDevice.pickedUri },
  });
  return { File: Object.assign(File, { pickFileAsync }) };
});

const INBOX_URI = 'file:///private/var/mobile/App/Documents/Inbox/a.termwise';
const PICKER_URI = 'file:///private/var/mobile/App/tmp/app.termwise-Inbox/a.termwise';
const CONTENT_URI = 'content://com.example.mail/Inbox/42';

const service = createIncomingFileService();

async function pickFile(uri: string) {
  mockDevice.pickedUri = uri;
  return (await service.pickFile())!;
}

function collectFiles() {
  const files: IncomingFile[] = [];
  service.subscribe((file) => files.push(file));
  return files;
}

function receiveUrl(url: string) {
  mockDevice.linkingUrl = url;
  mockDevice.urlListeners.forEach((listener) => listener());
}

beforeEach(() => {
  const state = { linkingUrl: null, pickedUri: null, fileSize: 3, readUris: [], deletedUris: [] };
  Object.assign(mockDevice, state, { urlListeners: new Set() });
});

it('gives no file if the picker is cancelled', async () => {
  expect(await service.pickFile()).toBeNull();
});

it.each([INBOX_URI, PICKER_URI])('deletes the copy %s once it is read', async (uri) => {
  await (await pickFile(uri)).readBytes();

  expect(mockDevice.deletedUris).toEqual([uri]);
});

it.each([CONTENT_URI, 'file:///Documents/a.termwise'])('keeps the original %s', async (uri) => {
  await (await pickFile(uri)).readBytes();

  expect(mockDevice.deletedUris).toEqual([]);
});

it('refuses an oversized copy unread, and deletes it', async () => {
  mockDevice.fileSize = MAX_FILE_BYTE_COUNT + 1;

  await expect((await pickFile(INBOX_URI)).readBytes()).rejects.toThrow('too large');
  expect(mockDevice).toMatchObject({ readUris: [], deletedUris: [INBOX_URI] });
});

it('reads a file of unknown size', async () => {
  mockDevice.fileSize = null;

  expect(await (await pickFile(CONTENT_URI)).readBytes()).toHaveLength(3);
});

it('reports the file that launched the app to the first subscriber only', () => {
  mockDevice.linkingUrl = CONTENT_URI;

  expect([collectFiles().length, collectFiles().length]).toEqual([1, 0]);
});

it('reports a file each time another app sends it', () => {
  const files = collectFiles();

  receiveUrl(CONTENT_URI);
  receiveUrl(CONTENT_URI);

  expect(files).toHaveLength(2);
});

it('leaves a link to the router', () => {
  const files = collectFiles();

  receiveUrl('termwise://help');

  expect(files).toEqual([]);
});

import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PRINT_DIRECTORY_NAME, PRINT_TIMEOUT_MS } from './printToFile';
import { createShareService, deleteSharedFiles } from './shareService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'CA' }] }));

const getPrintedFile = () => new File(Paths.cache, PRINT_DIRECTORY_NAME, 'random.pdf');

function sharePdf(signal = new AbortController().signal) {
  const request = { fileName: 'Homework.pdf', html: '<head></head>', paper: 'a4', signal } as const;
  return createShareService().sharePdf(request);
}

beforeEach(() => {
  jest.clearAllMocks();
  const file = getPrintedFile();
  file.create({ overwrite: true, intermediates: true });
  file.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
});

afterEach(() => jest.useRealTimers());

it('shares the printed file under its own name, also for a second time', async () => {
  await sharePdf();
  getPrintedFile().write('%PDF 2');
  await sharePdf();

  const file = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([file.name, await file.text()]).toEqual(['Homework.pdf', '%PDF 2']);
});

it('sets the margins once, in the way that the platform reads them', async () => {
  await sharePdf();

  const margins = { top: 56, right: 56, bottom: 56, left: 56 };
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...(Platform.OS === 'android'
      ? { html: expect.stringContaining('margin: 56pt'), textZoom: 100 }
      : { html: '<head></head>', margins }),
  });
});

it('shares nothing if the export is cancelled while it prints', async () => {
  const controller = new AbortController();
  const sharing = sharePdf(controller.signal);
  controller.abort();
  await sharing;

  expect(shareAsync).not.toHaveBeenCalled();
});

it('rejects if the renderer never answers', async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));
  const sharing = sharePdf();
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(sharing).rejects.toThrow('did not finish');
});

it('deletes a PDF that was finished too late', () => {
  deleteSharedFiles();

  expect(getPrintedFile().exists).toBe(false);
});

it("takes the paper from the device's region", () => {
  expect(createShareService().getPaper()).toBe('letter');
});

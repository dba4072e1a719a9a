import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocuments } from '../../../app/services/device/documents.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));

const DOCUMENT = {
  fileName: 'dhaka',
  title: 'Monthly report',
  html: '<p>ঢাকা</p>',
  csv: '\uFEFFঢাকা',
};
const documents = createDocuments();

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => ({ uri: writeCacheFile('3f2a.pdf', '%PDF') }));
});

afterEach(() => jest.useRealTimers());

// expo-file-system's JavaScript runs on the in-memory native module that the library ships.
describe('the documents adapter', () => {
  it("prints on A4 with margins, whatever the phone's text size", async () => {
    await documents.sharePdf(DOCUMENT);
    const margins = { top: 40, right: 40, bottom: 40, left: 40 };
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: DOCUMENT.html,
      width: 595,
      height: 842,
      margins,
      textZoom: 100,
    });
  });

  it("shares the printed file under the report's name", async () => {
    await documents.sharePdf(DOCUMENT);
    expect(await getSharedFile().text()).toBe('%PDF');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/dhaka\.pdf$/), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: 'Monthly report',
    });
  });

  it('shares a CSV as UTF-8 with its byte order mark', async () => {
    await documents.shareCsv(DOCUMENT);
    expect([...(await getSharedFile().bytes())].slice(0, 6)).toEqual([
      0xef, 0xbb, 0xbf, 0xe0, 0xa6, 0xa2,
    ]);
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
  });

  it('removes the previous file when it shares the next', async () => {
    await documents.shareCsv(DOCUMENT);
    const previousFile = getSharedFile();
    await documents.sharePdf(DOCUMENT);
    expect(previousFile.exists).toBe(false);
  });

  it('opens no share sheet when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
    await expect(documents.sharePdf(DOCUMENT)).rejects.toMatchObject({ code: 'document_failed' });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('times out when printing never completes', async () => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValue(new Promise(() => {}));
    const errorPromise = documents.sharePdf(DOCUMENT).catch((error) => error);
    await jest.runAllTimersAsync();
    expect(await errorPromise).toMatchObject({ code: 'document_failed' });
  });

  it('returns the fonts that it can read and omits the others', async () => {
    Asset.loadAsync
      .mockResolvedValueOnce([{ localUri: writeCacheFile('regular.ttf', 'font') }])
      .mockRejectedValueOnce(new Error('Unable to download asset'));
    expect(await documents.loadFonts()).toEqual([{ weight: '400', base64: btoa('font') }]);
  });
});

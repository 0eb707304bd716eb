import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printer } from '../../adapters/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const html = '<p>T1</p>';
const renderedFile = new File(Paths.cache, 'rendered.pdf');

beforeEach(() => {
  renderedFile.write(Uint8Array.of(1, 2));
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });
});

test('the print dialog gets an A4 PDF', async () => {
  await printer.printHtml(html);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html, width: 595, height: 842 }),
  );
  expect(printAsync).toHaveBeenLastCalledWith({ uri: renderedFile.uri });
});

test("the PDF's text size ignores Android's font scale", async () => {
  await printer.printHtml(html);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('closing the iOS print dialog is not a failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml(html)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValueOnce(error);

  await expect(printer.printHtml(html)).rejects.toBe(error);
});

test('the share sheet gets the PDF under fileName', async () => {
  await printer.sharePdf({ html, fileName: 'Tables.pdf' });

  const sharedFile = new File(Paths.cache, 'Tables.pdf');
  expect(shareAsync).toHaveBeenLastCalledWith(
    sharedFile.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect([...(await sharedFile.bytes())]).toEqual([1, 2]);
});

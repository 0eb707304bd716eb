import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documentPicker } from '../../adapters/documentPicker';
import { fileSharer } from '../../adapters/fileSharer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareMenu = (bytes) =>
  fileSharer.shareBytes({ fileName: 'menu.csv', mimeType: 'text/csv', bytes });

test('the share sheet gets a cached file and its MIME type', async () => {
  await shareMenu(Uint8Array.of(1));

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, 'menu.csv').uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('sharing under the same name replaces the earlier content', async () => {
  await shareMenu(Uint8Array.of(1, 2, 3));

  await shareMenu(Uint8Array.of(4));

  expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([4]);
});

test('a picked document can be read', async () => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(Uint8Array.of(7, 8));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

  const { uri } = await documentPicker.pickDocument();

  expect([...new Uint8Array(await documentPicker.readBytes(uri))]).toEqual([7, 8]);
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

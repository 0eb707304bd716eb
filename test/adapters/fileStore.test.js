import { fileStore } from '../../adapters/fileStore';

afterEach(() => fileStore.pruneDirectory('cities', new Set()));

test('a write creates the directories of its path', async () => {
  await fileStore.writeFile('cities/khiva/cover.jpg', new Uint8Array([255, 216]));

  expect(fileStore.findUri('cities/khiva/cover.jpg')).toMatch(
    /document\/cities\/khiva\/cover\.jpg$/,
  );
});

test('a write replaces an existing file', async () => {
  await fileStore.writeFile('cities/name.txt', 'Khiva');
  await fileStore.writeFile('cities/name.txt', 'Хива');

  expect(await fileStore.readText('cities/name.txt')).toBe('Хива');
});

test('a missing file has no text', async () => {
  expect(await fileStore.readText('cities/missing.txt')).toBeNull();
});

test('a missing file has no URI', () => {
  expect(fileStore.findUri('cities/missing.txt')).toBeNull();
});

test('pruning keeps only the named entries', async () => {
  const paths = ['cities/khiva/name.txt', 'cities/nukus/name.txt', 'cities/name.txt'];
  for (const path of paths) await fileStore.writeFile(path, 'text');

  await fileStore.pruneDirectory('cities', new Set(['khiva']));

  expect(paths.filter(fileStore.findUri)).toEqual(['cities/khiva/name.txt']);
});

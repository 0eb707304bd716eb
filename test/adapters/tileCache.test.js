import { Directory, File } from 'expo-file-system';
import { tileCache } from '../../adapters/tileCache';

describe('the tile cache', () => {
  function createTileFile() {
    tileCache.deleteExpiredTiles();
    const directory = new Directory(tileCache.getLayerUri('ru_RU'));
    directory.create({ idempotent: true });
    const file = new File(directory, '1');
    file.create({ overwrite: true });
    return file;
  }

  afterEach(() => jest.useRealTimers());

  test('keeps recent tiles', () => {
    const file = createTileFile();

    tileCache.deleteExpiredTiles();

    expect(file.exists).toBe(true);
  });

  test('deletes tiles that are 30 days old', () => {
    jest.useFakeTimers({ now: Date.parse('2027-03-01') });
    const file = createTileFile();
    jest.setSystemTime(Date.parse('2027-03-31'));

    tileCache.deleteExpiredTiles();

    expect(file.exists).toBe(false);
  });

  test('deletes every tile when cleared', async () => {
    const file = createTileFile();

    await tileCache.clearTiles();

    expect(file.exists).toBe(false);
  });
});

import { buildFileName } from '../../utils/fileNames';

test.each([
  ['Menu "Osh 24/7" #1', 'Menu Osh 24 7 1.xlsx'],
  ['Меню Bogʻ ', 'Меню Bogʻ.xlsx'],
  ['я'.repeat(200), `${'я'.repeat(60)}.xlsx`],
])('an export titled %s has a valid file name', (title, expected) => {
  expect(buildFileName(title, 'xlsx')).toBe(expected);
});

import { buildEditorRows, getDragWindow } from '../../utils/menuEditorRows';

const buildSection = (id, itemCount) => ({
  id,
  items: Array.from({ length: itemCount }, (_, index) => ({ id: index })),
});
const listRowTypes = (sections, isFiltered = false) => [
  ...new Set(buildEditorRows(sections, { isFiltered }).map(({ type }) => type)),
];

test('a short section is one sortable row', () => {
  expect(listRowTypes([buildSection('first', 3)])).toEqual(['header', 'sortableItems', 'footer']);
});

test.each([
  ['a long section', [buildSection('first', 26)], false],
  ['a long menu', Array.from({ length: 21 }, (_, index) => buildSection(index, 10)), false],
  ['a search result', [buildSection('first', 3)], true],
])('%s has a recycled row per item', (_name, sections, isFiltered) => {
  expect(listRowTypes(sections, isFiltered)).toEqual(['header', 'item', 'footer']);
});

test.each([
  [40, 39, 0, 40],
  [2000, 3, 0, 60],
  [2000, 1000, 970, 1030],
  [2000, 1999, 1940, 2000],
])('the drag window of %i items at %i is %i to %i', (itemCount, index, startIndex, endIndex) => {
  expect(getDragWindow(itemCount, index)).toEqual({ startIndex, endIndex });
});

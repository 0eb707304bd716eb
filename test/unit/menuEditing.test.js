import { appendItem, moveItem, moveSection, patchItem } from '../../utils/menuEditing';
import { buildEditorRows, getDragWindow } from '../../utils/menuEditorRows';

const buildSection = (id, itemIds) => ({ id, items: itemIds.map((itemId) => ({ id: itemId })) });
const buildLongSection = (id, itemCount) => buildSection(id, [...Array(itemCount).keys()]);
const listItemIds = (menu) => menu.map(({ items }) => items.map(({ id }) => id).join(''));
const listRowTypes = (sections, isFiltered = false) => [
  ...new Set(buildEditorRows(sections, { isFiltered }).map(({ type }) => type)),
];

const MENU = [buildSection('first', ['a', 'b', 'c']), buildSection('second', ['d'])];

test.each([
  ['a', 'first', 2, ['bca', 'd']],
  ['c', 'first', 0, ['cab', 'd']],
  ['a', 'second', undefined, ['bc', 'da']],
  ['a', 'deleted', 0, ['abc', 'd']],
  ['deleted', 'first', 0, ['abc', 'd']],
])('moving %s to %s at %s gives %j', (itemId, sectionId, toIndex, expected) => {
  expect(listItemIds(moveItem(MENU, itemId, sectionId, toIndex))).toEqual(expected);
});

test.each([
  ['moveItem', (menu) => moveItem(menu, 'a', 'first', 1)],
  ['moveSection', (menu) => moveSection(menu, 'first', 1)],
  ['appendItem', (menu) => appendItem(menu, 'second', { id: 'e' })],
])('repeating %s changes nothing', (_name, applyChange) => {
  expect(applyChange(applyChange(MENU))).toEqual(applyChange(MENU));
});

test('patching an item keeps the identity of the other sections', () => {
  expect(patchItem(MENU, 'a', { available: false })[1]).toBe(MENU[1]);
});

test('a short section is one sortable row', () => {
  expect(listRowTypes([MENU[0]])).toEqual(['header', 'sortableItems', 'footer']);
});

test.each([
  ['a long section', [buildLongSection('first', 26)], false],
  ['a long menu', Array.from({ length: 21 }, (_, index) => buildLongSection(index, 10)), false],
  ['a search result', [MENU[0]], true],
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

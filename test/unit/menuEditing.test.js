import { appendItem, moveItem, moveSection, patchItem } from '../../utils/menuEditing';

const buildSection = (id, itemIds) => ({ id, items: itemIds.map((itemId) => ({ id: itemId })) });
const listItemIds = (menu) => menu.map(({ items }) => items.map(({ id }) => id).join(''));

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
